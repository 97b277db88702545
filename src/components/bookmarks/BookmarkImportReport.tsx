import Bookmark from 'lucide-react-native/icons/bookmark';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { IMPORT_FOLDER_NAME } from '../../constants/bookmarks';
import type { BookmarkImportSummary, BookmarkSkipReason, SkippedBookmark } from '../../types/bookmarks';
import { formatCount } from '../../utils/formatCount';
import { GroupedList } from '../GroupedList';
import { GroupHeading } from '../GroupHeading';
import { ItemRow } from '../ItemRow';
import { ScrollBody } from '../ScrollBody';
import { StatusMessage } from '../StatusMessage';
import type { StatusMessageProps } from '../StatusMessage';

const TEXT_BY_REASON: Record<BookmarkSkipReason, string> = {
    alreadySaved: 'Already saved in this Space',
    bookmarklet: "A bookmarklet, which Atoll doesn't run",
    noAddress: 'Has no address',
    notHttp: 'Not an http or https address',
    tooLong: 'The address is too long',
    truncatedFile: 'The file is cut off, so bookmarks may be missing. Export it again.',
};

const MAX_SHOWN_TITLE_LENGTH = 100;

interface BookmarkImportReportProps {
    summary: BookmarkImportSummary;
    spaceName: string;
    /** False for the preview. */
    isImported: boolean;
}

function describeImport({ summary, spaceName, isImported }: BookmarkImportReportProps): StatusMessageProps {
    const { linkCount, folderCount, skippedEntries } = summary;
    if (linkCount === 0) {
        const message = skippedEntries.some(({ reason }) => reason === 'alreadySaved')
            ? `${spaceName} already has every page in this file.`
            : 'This file has no links to web pages.';
        return { icon: Bookmark, title: 'Nothing to import', message };
    }
    const bookmarks = formatCount(linkCount, 'bookmark');
    const contents = folderCount === 0 ? bookmarks : `${bookmarks} and ${formatCount(folderCount, 'folder')}`;
    const [readyMessage, importedMessage] = summary.isAtollExport
        ? [`Ready to restore these pins and folders in ${spaceName}.`, `They are in the sidebar of ${spaceName}.`]
        : [
              `Ready to import into “${IMPORT_FOLDER_NAME}” in ${spaceName}.`,
              `Open “${IMPORT_FOLDER_NAME}” in the sidebar of ${spaceName}.`,
          ];
    return isImported
        ? { icon: CircleCheck, title: `Imported ${contents}`, message: importedMessage }
        : { icon: Bookmark, title: contents, message: readyMessage };
}

function renderSkippedEntry({ title, url, reason }: SkippedBookmark): ReactNode {
    return (
        <ItemRow
            title={(title || url || 'Untitled').slice(0, MAX_SHOWN_TITLE_LENGTH)}
            description={TEXT_BY_REASON[reason]}
        />
    );
}

/** The counts of an import, before or after it runs, and each skipped entry with its reason. */
export function BookmarkImportReport(props: BookmarkImportReportProps): ReactNode {
    const { skippedEntries } = props.summary;
    const status = <StatusMessage {...describeImport(props)} />;
    if (skippedEntries.length === 0) {
        return <ScrollBody>{status}</ScrollBody>;
    }
    const header = (
        <>
            {status}
            <GroupHeading title={`${formatCount(skippedEntries.length, 'entry', 'entries')} skipped`} />
        </>
    );
    return <GroupedList items={skippedEntries} renderRow={renderSkippedEntry} ListHeaderComponent={header} />;
}
