import { buildProduct } from '../build/product';
import { testServer } from '../build/server';
import { buildIfChanged } from '../build/target';
import { run, taskArgs } from '../command';

await buildProduct();
await buildIfChanged(testServer);
await run(['playwright', 'test', ...taskArgs]);
