import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { RENDERER_URL, serveRendererFile } from './renderer-protocol';
import { createTemporaryDirectory } from '../test/temporary-directory';

const parentDirectory = createTemporaryDirectory();
const directory = path.join(parentDirectory, 'renderer');

beforeAll(() => {
  mkdirSync(directory);
  writeFileSync(path.join(directory, 'index.html'), '<html></html>');
  writeFileSync(path.join(directory, 'metadata.json'), '{}');
  writeFileSync(path.join(parentDirectory, 'main.js'), '');
  writeFileSync(path.join(parentDirectory, 'renderer-backup.js'), '');
});

describe('serveRendererFile', () => {
  it('serves the page as HTML', async () => {
    const response = await serveRendererFile(directory, RENDERER_URL);
    expect(response.headers.get('content-type')).toBe('text/html; charset=utf-8');
    expect(await response.text()).toBe('<html></html>');
  });

  it("allows no connection and no script but the app's own", async () => {
    const { headers } = await serveRendererFile(directory, RENDERER_URL);
    const policy = headers.get('content-security-policy');
    expect(policy).toContain("default-src 'none'; script-src 'self';");
    expect(policy).not.toContain('connect-src');
  });

  it.each([
    'app://pierlight/missing.js',
    'app://pierlight/metadata.json',
    'app://pierlight/../main.js',
    'app://pierlight/..%2Fmain.js',
    'app://pierlight/..%2Frenderer-backup.js',
    'app://pierlight/%E0.js',
    'app://other/index.html',
  ])('answers %s with 404', async (url) => {
    expect((await serveRendererFile(directory, url)).status).toBe(404);
  });
});
