import { TIP_AREAS } from '@stillspark/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Chip from '../../components/Chip.js';
import ChipGroup from '../../components/ChipGroup.js';
import { getContentIcon } from '../../components/contentIcons.js';
import Grid from '../../components/Grid.js';
import Header from '../../components/Header.js';
import PageTitle from '../../components/PageTitle.js';
import Screen from '../../components/Screen.js';
import Stack from '../../components/Stack.js';
import Tile from '../../components/Tile.js';
import { selectTips } from '../../store/content/contentSlice.js';
import AlternativeRows from './components/AlternativeRows.js';
import BreathingCard from './components/BreathingCard.js';

const AREA_FILTERS = ['all', ...TIP_AREAS];

const QuickHelpScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const tips = useSelector(selectTips);
  const [selectedArea, setSelectedArea] = useState('all');
  const visibleTips = tips.filter((tip) => selectedArea === 'all' || tip.area === selectedArea);

  return (
    <Screen header={<Header title={t('help.quickHelp.title')} />}>
      <BreathingCard />
      <Stack gap="tiny">
        <PageTitle title={t('help.quickHelp.question')} />
        <ChipGroup role="radiogroup" aria-label={t('help.quickHelp.areaFilter')}>
          {AREA_FILTERS.map((area) => (
            <Chip
              key={area}
              role="radio"
              label={t(`help.quickHelp.areas.${area}`)}
              isChecked={area === selectedArea}
              onPress={() => setSelectedArea(area)}
            />
          ))}
        </ChipGroup>
      </Stack>
      <Grid>
        {visibleTips.map((tip) => (
          <Tile
            key={tip.id}
            title={tip.situation}
            icon={getContentIcon(tip.icon)}
            tone={tip.topic}
            onPress={() => navigation.navigate('Tip', { tipId: tip.id })}
          />
        ))}
      </Grid>
      <AlternativeRows />
    </Screen>
  );
};

export default QuickHelpScreen;
