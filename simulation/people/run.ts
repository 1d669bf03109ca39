import { asMarkdown } from '../../bench/report';
import { gains } from './gains';
import { products } from './products';

const CHECKS = [products, gains];

const [folder] = process.argv.slice(2);
if (!folder) throw new Error('Name the folder that holds products.csv and sums.csv');

console.log(CHECKS.flatMap((check) => check(folder).map(asMarkdown)).join('\n'));
