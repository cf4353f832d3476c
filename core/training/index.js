export { readJsonLines, splitIntoFolds } from './dataset.js';
export { trainLinearClassifier } from './trainLinearClassifier.js';
