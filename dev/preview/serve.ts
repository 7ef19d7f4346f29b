import {join} from 'node:path';
import {loadConfig, runServer} from 'metro';

const HOST = '127.0.0.1';

async function main(): Promise<void> {
  const config = await loadConfig({config: join(__dirname, 'metro.config.js')});
  await runServer(config, {host: HOST});
  console.log(`Tachline preview: http://${HOST}:${config.server.port}/`);
  console.log(
    'The first page load builds the bundle, which takes about a minute.',
  );
}

main();
