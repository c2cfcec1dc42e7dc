// prettier-ignore
export const TRAINING_ROUTES = [
  { name: 'Training', getComponent: () => require('../screens/TrainingScreen.js').TrainingScreen },
  { name: 'ExerciseSetup', getComponent: () => require('../screens/ExerciseSetupScreen.js').ExerciseSetupScreen },
  { name: 'Exercise', getComponent: () => require('../screens/ExerciseScreen.js').ExerciseScreen },
  { name: 'PastSession', getComponent: () => require('../screens/PastSessionScreen.js').PastSessionScreen },
];
