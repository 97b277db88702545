import type { FastifyInstance } from 'fastify';
import { sendPage } from '../layout';

const BODY = `
    <label>Value <input id="valueField"></label>
    <button onclick="writeValues(valueField.value)">Write</button>
    <button onclick="showValues()">Read</button>
    <ul id="valueList"></ul>
    <script>
        const awaitRequest = request => new Promise((resolve, reject) => {
            request.onsuccess = () => resolve(request.result);
            request.onerror = () => reject(request.error);
        });

        async function openObjectStore() {
            const request = indexedDB.open('test');
            request.onupgradeneeded = () => request.result.createObjectStore('values');
            return (await awaitRequest(request)).transaction('values', 'readwrite').objectStore('values');
        }

        const mechanisms = {
            cookie: {
                writeValue: value => cookieStore.set({ name: 'value', value, expires: Date.now() + 86400000 }),
                readValue: async () => (await cookieStore.get('value'))?.value,
            },
            localStorage: {
                writeValue: value => localStorage.setItem('value', value),
                readValue: () => localStorage.getItem('value'),
            },
            IndexedDB: {
                writeValue: async value => awaitRequest((await openObjectStore()).put(value, 'value')),
                readValue: async () => awaitRequest((await openObjectStore()).get('value')),
            },
            'Cache API': {
                writeValue: async value => (await caches.open('test')).put('/value', new Response(value)),
                readValue: async () => (await caches.match('/value'))?.text(),
            },
            'HTTP cache': {
                async writeValue(value) {
                    const headers = { 'X-Value': encodeURIComponent(value) };
                    await (await fetch('/storage/cached', { cache: 'reload', headers })).text();
                },
                readValue: async () => decodeURIComponent(await (await fetch('/storage/cached')).text()),
            },
        };

        async function showValues() {
            const items = Object.entries(mechanisms).map(async ([name, { readValue }]) => {
                const textContent = name + ': ' + ((await readValue()) || 'empty');
                return Object.assign(document.createElement('li'), { textContent });
            });
            valueList.replaceChildren(...(await Promise.all(items)));
        }

        async function writeValues(value) {
            await Promise.all(Object.values(mechanisms).map(({ writeValue }) => writeValue(value)));
            await showValues();
        }

        showValues();
    </script>`;

export function registerStoragePage(site: FastifyInstance): void {
    site.get('/storage', (_request, reply) => sendPage(reply, { title: 'Storage', body: BODY }));
    // Echoes the X-Value header and stores nothing, so a request without it gets a value only from the HTTP cache.
    site.get('/storage/cached', (request, reply) =>
        reply.header('Cache-Control', 'max-age=86400').send(request.headers['x-value'] ?? ''),
    );
}
