import { TrainingService } from './TrainingService.js';

export function createTrainingServices({ device, link, userData, preferences, notices }) {
  const { clock, createId } = device;
  return {
    training: new TrainingService({ link, userData, preferences, notices, clock, createId }),
  };
}
