import { useNavigation } from '@react-navigation/native';
import { BACKUP_OFFER_ENTRY_COUNT, chooseProtectionOffer } from '@stillspark/core';
import Archive from 'lucide-react-native/icons/archive';
import Lock from 'lucide-react-native/icons/lock';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import IconButton from '../../../components/IconButton.js';
import ListRow from '../../../components/ListRow.js';
import Row from '../../../components/Row.js';
import RowGroup from '../../../components/RowGroup.js';
import Stack from '../../../components/Stack.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useRecordQuery } from '../../../hooks/useRecordQuery.js';
import { selectLocalDate } from '../../../store/clockSlice.js';
import { countEntries } from '../../../store/journal/journalThunks.js';
import { selectSettings, updateSettings } from '../../../store/settingsSlice.js';

const OFFERS = {
  lock: { icon: Lock, routeName: 'ChoosePin' },
  backup: { icon: Archive, routeName: 'Backup' },
};

/** Offers the app lock or a backup, one at a time. */
const ProtectionOffers = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const settings = useSelector(selectSettings);
  const localDate = useSelector(selectLocalDate);
  const entryCount = useRecordQuery(countEntries, { limit: BACKUP_OFFER_ENTRY_COUNT }).data ?? 0;
  const offerName = chooseProtectionOffer({ ...settings, entryCount, localDate });

  const dismissal = useAsyncAction(() => {
    const isLockOffer = offerName === 'lock';
    const changes = isLockOffer ? { hasSeenLockOffer: true } : { lastBackupOfferDate: localDate };
    return dispatch(updateSettings(changes));
  });

  if (offerName === null) return null;
  const { icon, routeName } = OFFERS[offerName];

  return (
    <RowGroup>
      <Row gap="none">
        <Stack isFlexible>
          <ListRow
            title={t(`data.offers.${offerName}.title`)}
            detail={t(`data.offers.${offerName}.detail`)}
            icon={icon}
            trailing={false}
            onPress={() => navigation.navigate(routeName)}
          />
        </Stack>
        <IconButton
          label={t('common.notNow')}
          icon={X}
          color="textMuted"
          onPress={dismissal.runAction}
        />
      </Row>
    </RowGroup>
  );
};

export default ProtectionOffers;
