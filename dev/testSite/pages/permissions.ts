import type { FastifyInstance } from 'fastify';
import { sendPage } from '../layout';

const BODY = `
    <button onclick="showResult('Camera', startCapture({ video: true }))">Use camera</button>
    <button onclick="showResult('Microphone', startCapture({ audio: true }))">Use microphone</button>
    <button onclick="showResult('Call', startCapture({ video: true, audio: true }))">Start a call</button>
    <button onclick="showResult('Location', getPosition())">Use location</button>
    <button onclick="tracks.forEach(track => track.stop())">Stop capturing</button>
    <p id="result" role="status"></p>
    <script>
        const tracks = [];

        async function startCapture(constraints) {
            tracks.push(...(await navigator.mediaDevices.getUserMedia(constraints)).getTracks());
        }

        function getPosition() {
            return new Promise((resolve, reject) => navigator.geolocation.getCurrentPosition(resolve, reject));
        }

        async function showResult(name, request) {
            result.textContent = name + ': waiting';
            result.textContent = name + ': ' + (await request.then(() => 'allowed', () => 'denied'));
        }
    </script>`;

export function registerPermissionsPage(site: FastifyInstance): void {
    site.get('/permissions', (_request, reply) => sendPage(reply, { title: 'Permissions', body: BODY }));
}
