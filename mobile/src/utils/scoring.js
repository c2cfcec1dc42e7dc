import { MISS_THRESHOLD_MS } from '../constants/exercises.js';
import { findNearestBeatIndex } from './beatGrid.js';

/** Bounds the size of a stored session. */
const MAX_GRAPH_POINTS = 60;
/** Live feedback calls a hit this close to its beat on time. The score has no such tolerance. */
const ON_TIME_TOLERANCE_MS = 5;

/**
 * Measures hits, each `{ timeMs, velocity }` on the time axis of `beats`, against their nearest
 * beats. A hit is dropped if that beat is in the count-in, or at or after `durationMs`.
 */
export function measureHits({ beats, durationMs }, hits) {
  return hits
    .map(({ timeMs, velocity }) => {
      const beatIndex = findNearestBeatIndex(beats, timeMs);
      return { beatIndex, velocity, offsetMs: timeMs - beats[beatIndex].timeMs };
    })
    .filter(({ beatIndex }) => isScoredBeat(beats[beatIndex], durationMs));
}

/** `soft`, `inBand` or `loud` with a `velocityBand`; otherwise `onTime`, `early`, `late` or `miss`. */
export function classifyHit(hit, velocityBand) {
  if (velocityBand) {
    if (hit.velocity < velocityBand.min) return 'soft';
    return hit.velocity > velocityBand.max ? 'loud' : 'inBand';
  }
  if (isMiss(hit)) return 'miss';
  if (Math.abs(hit.offsetMs) <= ON_TIME_TOLERANCE_MS) return 'onTime';
  return hit.offsetMs < 0 ? 'early' : 'late';
}

/** Scores `hits` on velocity if there is a `velocityBand`, and otherwise on timing. */
export function scoreRun({ beats, durationMs, velocityBand }, hits) {
  const measuredHits = measureHits({ beats, durationMs }, hits);
  const firstBeatIndex = beats.findIndex(({ timeMs }) => timeMs >= 0);
  const beatCount = beats.filter((beat) => isScoredBeat(beat, durationMs)).length;
  const meanOffsetMs = computeMean(measuredHits.map(({ offsetMs }) => offsetMs));
  return {
    score: Math.round(computeScore(measuredHits, velocityBand)),
    meanOffsetMs: Math.round(meanOffsetMs * 10) / 10,
    hits: measuredHits.length,
    misses: measuredHits.filter(isMiss).length,
    beatCount,
    graph: buildGraph(measuredHits, { firstBeatIndex, beatCount, velocityBand }),
  };
}

function computeScore(hits, velocityBand) {
  if (hits.length === 0) return 0;
  if (velocityBand) {
    const inBandCount = hits.filter((hit) => classifyHit(hit, velocityBand) === 'inBand').length;
    return (100 * inBandCount) / hits.length;
  }
  return 100 - Math.min(100, 2 * computeMean(hits.map(({ offsetMs }) => Math.abs(offsetMs))));
}

/**
 * One point for each group of consecutive beats: the offset or velocity of its least accurate hit,
 * or null if it has none. A mean would let early and late hits cancel out.
 */
function buildGraph(hits, { firstBeatIndex, beatCount, velocityBand }) {
  const target = velocityBand ? (velocityBand.min + velocityBand.max) / 2 : 0;
  const getDeviation = (value) => Math.abs(value - target);
  const points = new Array(Math.min(beatCount, MAX_GRAPH_POINTS)).fill(null);
  for (const { beatIndex, offsetMs, velocity } of hits) {
    const index = Math.floor(((beatIndex - firstBeatIndex) * points.length) / beatCount);
    const value = velocityBand ? velocity : offsetMs;
    if (points[index] === null || getDeviation(value) > getDeviation(points[index])) {
      points[index] = value;
    }
  }
  return points;
}

function isScoredBeat({ timeMs }, durationMs) {
  return timeMs >= 0 && timeMs < durationMs;
}

function isMiss({ offsetMs }) {
  return Math.abs(offsetMs) > MISS_THRESHOLD_MS;
}

function computeMean(values) {
  return values.length === 0 ? 0 : values.reduce((sum, value) => sum + value) / values.length;
}
