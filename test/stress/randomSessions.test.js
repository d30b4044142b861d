import range from 'lodash/range';
import {runRandomSession} from './support/runRandomSession';

const FIRST_SEED = Number(process.env.STRESS_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.STRESS_SEED_COUNT ?? 6);

test.each(range(FIRST_SEED, FIRST_SEED + SEED_COUNT))(
  'random actions, faults and kills lose nothing and leave nothing stuck (seed %i)',
  seed => runRandomSession(seed),
);
