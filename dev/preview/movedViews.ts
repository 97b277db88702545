/**
 * A phone calls `onLayout` when a view moves, and the reorderable list takes its rows' offsets from that.
 * react-native-web calls it from a ResizeObserver, so this makes one also report a view whose siblings have changed.
 */
export function reportMovedViews(): void {
    window.ResizeObserver = class extends ResizeObserver {
        private readonly siblingObservers = new Map<Element, MutationObserver>();

        override observe(element: Element, options?: ResizeObserverOptions): void {
            this.unobserve(element);
            super.observe(element, options);
            // A new observation always starts with one report.
            const siblingObserver = new MutationObserver(() => this.observe(element, options));
            siblingObserver.observe(element.parentNode ?? element, { childList: true });
            this.siblingObservers.set(element, siblingObserver);
        }

        override unobserve(element: Element): void {
            super.unobserve(element);
            this.siblingObservers.get(element)?.disconnect();
            this.siblingObservers.delete(element);
        }

        override disconnect(): void {
            this.siblingObservers.forEach((_observer, element) => this.unobserve(element));
        }
    };
}
