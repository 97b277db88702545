import type { PageStates, SavedPageState } from './pageStates';

export interface FirstLoad {
    state: SavedPageState;
    /** False if the current URL of `state` is a new entry. */
    isRestore: boolean;
}

/** The back/forward list and scroll position of one page, which outlive its web views. */
export class PageHistory {
    private stateId: string | null = null;
    /** Null until the first commit. */
    private state: SavedPageState | null = null;
    /** True while the next mount has to load `url` as a new entry. */
    private isUrlPending = false;

    constructor(
        private readonly pageStates: PageStates,
        private url: string,
    ) {}

    setStateId(stateId: string | null): void {
        this.stateId = stateId;
        this.saveState({});
    }

    requestUrl(url: string): void {
        this.url = url;
        this.isUrlPending = true;
    }

    /** Returns what a new web view loads. */
    takeFirstLoad(): FirstLoad {
        const { url, isUrlPending } = this;
        const state = this.state ?? this.readSavedState();
        this.isUrlPending = false;
        if (state && !isUrlPending) {
            return { state, isRestore: true };
        }
        const backUrls = state?.urls.slice(0, state.currentIndex + 1) ?? [];
        return { state: { urls: [...backUrls, url], currentIndex: backUrls.length, scrollY: 0 }, isRestore: false };
    }

    /** Does nothing until the page has an entry. */
    saveState(changes: Partial<SavedPageState>): void {
        const state = { urls: [], currentIndex: 0, scrollY: 0, ...this.state, ...changes };
        if (state.urls[state.currentIndex]) {
            this.state = state;
            this.pageStates.writeState(this.stateId, state);
        }
    }

    clearEntries(): void {
        if (this.state) {
            this.saveState({ urls: [this.state.urls[this.state.currentIndex]], currentIndex: 0 });
        }
    }

    private readSavedState(): SavedPageState | null {
        const state = this.pageStates.readState(this.stateId);
        return state?.urls[state.currentIndex] === this.url ? state : null;
    }
}
