import { testHistories } from '../../../test/simulation/suite.js';

testHistories('wrongClocks');
