import type { ReaderColors } from '../types/pageTools';

/** Hides the page, and undoes any scroll lock on its root. */
export function formatDocumentStyles({ isDark, surface }: ReaderColors): string {
    return `
        :root > :not(atoll-reader) { display: none !important; }
        :root {
            position: static !important;
            display: block !important;
            width: auto !important;
            min-width: 0 !important;
            height: auto !important;
            overflow: visible !important;
        }
        @media screen {
            :root { background: ${surface} !important; color-scheme: ${isDark ? 'dark' : 'light'} !important; }
        }`;
}

/** Sizes are in px and em, because rem depends on the page. `-apple-system-body` follows Dynamic Type on iOS. */
export function formatArticleStyles({ text, secondaryText, accent, fill, border }: ReaderColors): string {
    return `
        :host { all: initial !important; display: block !important; }
        :host > article {
            max-width: 38em;
            margin: 0 auto;
            padding: 24px 20px 48px;
            color: ${text};
            font: 18px system-ui, sans-serif;
            font: -apple-system-body;
            line-height: 1.6;
            overflow-wrap: break-word;
        }
        h1, h2, h3, h4 { margin: 1.4em 0 0.5em; line-height: 1.25; }
        h2 { font-size: 1.25em; }
        .title { margin-top: 0; font-size: 1.65em; }
        .byline, figcaption { color: ${secondaryText}; font-size: 0.85em; }
        .title:empty, .byline:empty { display: none; }
        a { color: ${accent}; }
        img, video, svg { max-width: 100%; height: auto; }
        img, svg { background: var(--figure-background); color: black; }
        figure { margin: 1.5em 0; }
        blockquote { margin-inline: 0; padding-inline-start: 1em; border-inline-start: 3px solid ${border}; }
        pre, table { display: block; overflow-x: auto; font-size: 0.85em; }
        pre { padding: 12px; border-radius: 10px; background: ${fill}; }
        table { border-collapse: collapse; }
        th, td { padding: 0.3em 0.6em; border: 1px solid ${border}; }
        hr { border: 0; border-top: 1px solid ${border}; }
        @media print { * { color: black !important; background: none !important; } }`;
}
