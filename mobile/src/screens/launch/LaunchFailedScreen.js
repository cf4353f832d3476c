import { useDispatch } from 'react-redux';

import { launchApp } from '../../store/lifecycleThunks.js';
import FailurePage from './components/FailurePage.js';

const LaunchFailedScreen = () => {
  const dispatch = useDispatch();
  return <FailurePage textKey="common.launchFailed" onRetry={() => dispatch(launchApp())} />;
};

export default LaunchFailedScreen;
