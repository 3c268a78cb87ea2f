import { sampleProblems } from './sample-problems';

console.log(JSON.stringify(sampleProblems()));
