import { run } from '../command';

for (const project of ['server', 'app', '.']) {
  await run(['tsc', '--project', project]);
}
