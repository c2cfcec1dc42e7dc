import { TrainingHistory } from './TrainingHistory.js';
import { TrainingService } from './TrainingService.js';

export function createTrainingServices(core) {
  return { training: new TrainingService(core), trainingHistory: new TrainingHistory(core) };
}
