import { MAX_BATCH_LENGTH, MAX_BATCH_SIZE, MAX_SAMPLE_LENGTH, MAX_SEGMENT_LENGTH } from '../../constants/translation';
import { isTextVisible, listTextNodes } from '../textNodes';

interface TextRecord {
    node: Text;
    originalText: string;
    /** Joined, these equal the node's text unless the page has changed it since. */
    parts: string[];
}

interface Segment {
    record: TextRecord;
    partIndex: number;
    /** The part without its surrounding whitespace. */
    text: string;
}

interface TranslationSession {
    runId: string;
    records: TextRecord[];
    segments: Segment[];
    listeners: AbortController;
}

/** Each call evaluates this bundle again, so the session is a global. It exists in one document only. */
const sessionScope = globalThis as { atollTranslationSession?: TranslationSession };

/** Code, the user's own input, text that a form submits as a value, and what the page marks as untranslatable. */
const SKIPPED_SELECTOR = `head, script, style, noscript, iframe, code, kbd, samp, math, textarea, option:not([value]),
    [contenteditable]:not([contenteditable=false]), [translate=no], .notranslate`;

const LETTER = /\p{L}/u;

/** Matches the rest of a text if it fits one segment; otherwise up to the last sentence end, or else the last space. */
const SEGMENT = new RegExp(
    [
        `.{1,${MAX_SEGMENT_LENGTH}}$`,
        `.{1,${MAX_SEGMENT_LENGTH}}(?<=[.!?]\\s|。)`,
        `.{1,${MAX_SEGMENT_LENGTH}}(?<=\\s)`,
        `.{1,${MAX_SEGMENT_LENGTH}}`,
    ].join('|'),
    'gsu',
);

/** Visible text comes first, so that it is translated first. */
function listTranslatableNodes(): Text[] {
    const visibleNodes: Text[] = [];
    const hiddenNodes: Text[] = [];
    for (const node of listTextNodes(document.documentElement, SKIPPED_SELECTOR)) {
        if (LETTER.test(node.data)) {
            (isTextVisible(node) ? visibleNodes : hiddenNodes).push(node);
        }
    }
    return [...visibleNodes, ...hiddenNodes];
}

function listSegments(record: TextRecord): Segment[] {
    return record.parts
        .map((part, partIndex) => ({ record, partIndex, text: part.trim() }))
        .filter(({ text }) => LETTER.test(text));
}

function isChangedByPage({ node, parts }: TextRecord): boolean {
    return node.data !== parts.join('');
}

function findSession(runId: string): TranslationSession | undefined {
    const session = sessionScope.atollTranslationSession;
    return session?.runId === runId ? session : undefined;
}

/** Returns the language that the page declares, and its longest untranslated texts, which are prose and not menus. */
export function readLanguageSample(): { declaredLanguage: string; text: string } {
    const texts =
        sessionScope.atollTranslationSession?.records.map(record => record.originalText) ??
        listTranslatableNodes().map(node => node.data);
    const sortedTexts = texts.map(text => text.trim()).sort((first, second) => second.length - first.length);
    return { declaredLanguage: document.documentElement.lang, text: sortedTexts.join(' ').slice(0, MAX_SAMPLE_LENGTH) };
}

/** Undoes any earlier translation, and returns the number of segments to translate. */
export function startTranslation(runId: string): number {
    showOriginal();
    const records = listTranslatableNodes().map(node => ({
        node,
        originalText: node.data,
        parts: node.data.match(SEGMENT) ?? [],
    }));
    const segments = records.flatMap(listSegments);
    const listeners = new AbortController();
    // The back/forward cache would otherwise restore a translated document that the app shows as untranslated.
    addEventListener('pagehide', showOriginal, { signal: listeners.signal });
    sessionScope.atollTranslationSession = { runId, records, segments, listeners };
    return segments.length;
}

/** Returns the texts of one batch, or none if `runId` did not start in this document. */
export function readBatch(runId: string, startIndex: number): string[] {
    const texts: string[] = [];
    let totalLength = 0;
    for (const { text } of findSession(runId)?.segments.slice(startIndex, startIndex + MAX_BATCH_SIZE) ?? []) {
        totalLength += text.length;
        if (totalLength > MAX_BATCH_LENGTH) {
            break;
        }
        texts.push(text);
    }
    return texts;
}

/** Writes `translations` as text. Returns false, and writes nothing, if `runId` did not start in this document. */
export function writeBatch(runId: string, startIndex: number, translations: string[]): boolean {
    const segments = findSession(runId)?.segments.slice(startIndex, startIndex + translations.length);
    segments?.forEach(({ record, partIndex, text }, index) => {
        if (!isChangedByPage(record)) {
            // A replacement string would interpret `$&` and similar patterns.
            record.parts[partIndex] = record.parts[partIndex].replace(text, () => translations[index]);
            record.node.data = record.parts.join('');
        }
    });
    return segments !== undefined;
}

export function showOriginal(): void {
    const session = sessionScope.atollTranslationSession;
    delete sessionScope.atollTranslationSession;
    session?.listeners.abort();
    for (const record of session?.records ?? []) {
        if (!isChangedByPage(record)) {
            record.node.data = record.originalText;
        }
    }
}
