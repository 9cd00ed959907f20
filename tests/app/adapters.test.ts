import { readdirSync } from 'node:fs';

// Jest loads React Native anew for each test file, so the adapters share this one.
describe.each(readdirSync(`${__dirname}/adapters`))('%s', (file) => void require(`./adapters/${file}`));
