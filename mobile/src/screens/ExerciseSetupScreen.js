import { useState } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { CardColumns } from '../components/common/CardColumns.js';
import { Column } from '../components/common/layout.js';
import { Body } from '../components/common/typography.js';
import { ExerciseFrame } from '../components/training/ExerciseFrame.js';
import { PadsCard } from '../components/training/PadsCard.js';
import { SettingsCard } from '../components/training/SettingsCard.js';
import { StartButton } from '../components/training/StartButton.js';
import { COMMON_SETTING_NAMES, EXERCISES_BY_ID } from '../constants/exercises.js';
import { colors } from '../constants/theme.js';
import { useServices } from '../contexts/ServicesContext.js';
import { getSettingsError, updateSetting } from '../utils/exercisePlan.js';

export function ExerciseSetupScreen({ navigation, route }) {
  const { exerciseId } = route.params;
  const { instructions, settingsTitle, settingNames } = EXERCISES_BY_ID[exerciseId];
  const { training } = useServices();
  // A store rather than state, because the tap on Start can itself commit a typed value.
  const [store] = useState(() => createStore(() => training.getSettings(exerciseId)));
  const settings = useStore(store);
  const error = getSettingsError(settings);

  function changeSetting(name, value) {
    store.setState((current) => updateSetting(current, name, value));
  }

  function startExercise() {
    training.startExercise(exerciseId, store.getState());
    navigation.navigate('Exercise', { exerciseId });
  }

  const shared = { settings, onChange: changeSetting };
  return (
    <ExerciseFrame
      exerciseId={exerciseId}
      needsModule
      actions={<StartButton label="Start" disabled={error !== null} onStart={startExercise} />}
    >
      <Body $color={colors.textSoft}>
        {`${instructions} You hear the click in the module’s headphones.`}
      </Body>
      <CardColumns>
        <Column>
          <SettingsCard {...shared} title="Click" names={COMMON_SETTING_NAMES} />
          {settingsTitle && <SettingsCard {...shared} title={settingsTitle} names={settingNames} />}
        </Column>
        <PadsCard
          padIds={settings.padIds}
          error={error}
          onChange={(padIds) => changeSetting('padIds', padIds)}
        />
      </CardColumns>
    </ExerciseFrame>
  );
}
