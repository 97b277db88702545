import { formatCount } from './formatCount';

const UNITS = [
    { name: 'GB', byteCount: 1e9 },
    { name: 'MB', byteCount: 1e6 },
    { name: 'KB', byteCount: 1e3 },
];

/** Uses decimal units, as both platforms' file managers do: for example, "2.5 MB". */
export function formatByteCount(byteCount: number): string {
    const unit = UNITS.find(candidate => byteCount >= candidate.byteCount);
    return unit ? `${Number((byteCount / unit.byteCount).toFixed(1))} ${unit.name}` : formatCount(byteCount, 'byte');
}
