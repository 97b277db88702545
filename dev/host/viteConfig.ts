import type { Server } from 'node:http';
import path from 'node:path';
import { transformSync } from '@babel/core';
import type { InlineConfig, Plugin } from 'vite';
import { TOKEN_META_NAME } from '../protocol';
import { createDevSyncPlugin } from '../sync/devSyncPlugin';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const PREVIEW_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/preview');

/** Libraries ship their own `.web.js` files. */
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const GLOBALS = { __DEV__: 'true', global: 'globalThis' };

/** Vite bundles every dependency again each time it discovers a new one, and Babel takes most of that time. */
const transformCache = new Map<string, string>();

function transformWorklets(source: string, filename: string): string {
    const result = transformSync(source, {
        filename,
        babelrc: false,
        configFile: false,
        retainLines: true,
        parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
        plugins: [['react-native-worklets/plugin', { disableSourceMaps: true, omitNativeOnlyData: true }]],
    });
    return result?.code ?? source;
}

const workletsPlugin: Plugin = {
    name: 'worklets',
    enforce: 'pre',
    transform: {
        filter: {
            id: { include: /\.(js|tsx?)$/, exclude: /\/\.vite\// },
            code: /['"]worklet['"]|react-native-(reanimated|gesture-handler|worklets)/,
        },
        handler(source, filename) {
            const cacheKey = `${filename}\n${source}`;
            const code = transformCache.get(cacheKey) ?? transformWorklets(source, filename);
            transformCache.set(cacheKey, code);
            return { code, map: null };
        },
    },
};

function createTokenPlugin(token: string): Plugin {
    return {
        name: 'host-token',
        transformIndexHtml: () => [{ tag: 'meta', attrs: { name: TOKEN_META_NAME, content: token } }],
    };
}

export async function createViteConfig(httpServer: Server, token: string): Promise<InlineConfig> {
    return {
        configFile: false,
        root: PREVIEW_DIRECTORY,
        logLevel: 'warn',
        define: GLOBALS,
        plugins: [workletsPlugin, createTokenPlugin(token), await createDevSyncPlugin()],
        resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions: EXTENSIONS },
        optimizeDeps: {
            // These are imported one module at a time, and each new import would rebuild every dependency.
            exclude: ['date-fns', 'lucide-react-native'],
            holdUntilCrawlEnd: false,
            rolldownOptions: {
                moduleTypes: { '.js': 'jsx' },
                plugins: [workletsPlugin],
                resolve: { extensions: EXTENSIONS },
            },
        },
        server: {
            middlewareMode: true,
            hmr: { server: httpServer },
            // The HTML holds the socket's token, so no other origin may read or embed it.
            cors: false,
            headers: { 'X-Frame-Options': 'DENY' },
            // Other files are served only if the app imports them, which excludes the data directory.
            fs: { allow: [PREVIEW_DIRECTORY, path.join(PROJECT_DIRECTORY, 'node_modules')] },
            warmup: { clientFiles: ['./index.tsx'] },
        },
    };
}
