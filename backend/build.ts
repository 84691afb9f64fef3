import path from 'node:path';
import { buildBackend } from './buildBackend';

const outputDirectory = path.join(__dirname, 'dist');

void buildBackend(outputDirectory).then(() => console.log(`Built ${outputDirectory}`));
