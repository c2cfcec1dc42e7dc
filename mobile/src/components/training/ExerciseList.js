import { useNavigation } from '@react-navigation/native';
import { EXERCISES } from '../../constants/exercises.js';
import { spacing } from '../../constants/theme.js';
import { Column } from '../common/layout.js';
import { ListRow } from '../common/ListRow.js';
import { SectionHeading } from '../common/typography.js';
import { EXERCISE_ICONS } from './exerciseIcons.js';

export function ExerciseList() {
  const navigation = useNavigation();
  return (
    <Column $gap={spacing.sm}>
      <SectionHeading>Exercises</SectionHeading>
      {EXERCISES.map(({ id, name, summary }) => (
        <ListRow
          key={id}
          {...EXERCISE_ICONS[id]}
          title={name}
          subtitle={summary}
          onPress={() => navigation.navigate('ExerciseSetup', { exerciseId: id })}
        />
      ))}
    </Column>
  );
}
