import type { FastifyInstance } from 'fastify';
import { sendPage } from '../layout';

const SECTION_COUNT = 8;

const ARTICLES = [
    {
        path: '/article',
        language: 'en',
        title: 'How an atoll forms',
        paragraphs: [
            `An atoll begins as a volcano in warm, clear water. Corals settle on its flanks, just below the waves, and
            build a reef that follows the shore. Each generation grows on the limestone that the last one left.`,
            `When the eruptions end, the island cools and sinks. The reef keeps growing toward the light, so a channel
            opens between the coral and the land, and widens as the summit wears away in the wind and the rain.`,
            `At last the volcano slips under the sea. What remains is a ring of coral around a calm lagoon, with low
            islands of sand where storms have piled up the rubble and seabirds have brought the first seeds.`,
        ],
    },
    {
        path: '/article/es',
        language: 'es',
        title: 'Cómo se forma un atolón',
        paragraphs: [
            `Un atolón nace como un volcán en aguas cálidas. Los corales crecen en las laderas y forman una barrera.
            Con el tiempo el volcán se hunde, y solo queda un anillo de coral alrededor de una laguna tranquila.`,
        ],
    },
    {
        path: '/article/fr',
        language: 'fr',
        title: 'Comment se forme un atoll',
        paragraphs: [
            `Un atoll est d'abord un volcan dans une mer chaude. Les coraux poussent sur ses flancs et forment une
            barrière. Puis le volcan s'enfonce, et il ne reste qu'un anneau de corail autour d'un lagon paisible.`,
        ],
    },
];

export function registerArticlePages(site: FastifyInstance): void {
    for (const { path, language, title, paragraphs } of ARTICLES) {
        const text = paragraphs.map(paragraph => `<p>${paragraph.replace(/\s+/g, ' ')}</p>`).join('');
        const sections = Array.from({ length: SECTION_COUNT }, (_, index) => `<h2>${index + 1}</h2>${text}`);
        const body = `<article>${sections.join('')}</article>`;
        site.get(path, (_request, reply) => sendPage(reply, { title, language, body }));
    }
}
