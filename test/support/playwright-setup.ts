import { createTemplate, dropScratchDatabases } from './database';

export default async function setUp() {
  await createTemplate();
  return dropScratchDatabases;
}
