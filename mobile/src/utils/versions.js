// Semantic versions. Text that is not one is neither newer than, nor the same as, any version.
import compare from 'semver/functions/compare.js';
import valid from 'semver/functions/valid.js';

export const isValidVersion = (text) => valid(text) !== null;

export function isNewerVersion(version, otherVersion) {
  return [version, otherVersion].every(isValidVersion) && compare(version, otherVersion) > 0;
}

export function isSameVersion(version, otherVersion) {
  return [version, otherVersion].every(isValidVersion) && compare(version, otherVersion) === 0;
}
