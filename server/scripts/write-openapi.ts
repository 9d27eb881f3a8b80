import { writeFileSync } from 'node:fs';
import { openApiText } from './openapi';

writeFileSync('docs/openapi.json', openApiText());
