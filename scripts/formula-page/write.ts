import { writeFileSync } from 'node:fs';

import { PAGE_MODULE, pageModuleSource } from './page-module';

writeFileSync(PAGE_MODULE, pageModuleSource());
