import { useErrorBoundaryReset } from '../../components/ErrorBoundary.js';
import FailurePage from './components/FailurePage.js';

const RenderFailedScreen = () => {
  const resetError = useErrorBoundaryReset();
  return <FailurePage textKey="common.renderFailed" onRetry={resetError} />;
};

export default RenderFailedScreen;
