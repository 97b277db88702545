import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { logError } from '../utils/log';
import { BareScreen } from './BareScreen';
import { StatusBody } from './StatusBody';

interface RenderErrorBoundaryProps {
    /** Runs before the children render again, to leave whatever failed. */
    onReturn?: () => void;
    children: ReactNode;
}

interface RenderErrorBoundaryState {
    hasFailed: boolean;
}

/** Replaces children that throw while rendering with an error screen. The store, with its private tabs, lives on. */
export class RenderErrorBoundary extends Component<RenderErrorBoundaryProps, RenderErrorBoundaryState> {
    state = { hasFailed: false };

    static getDerivedStateFromError(): RenderErrorBoundaryState {
        return { hasFailed: true };
    }

    componentDidCatch(error: unknown): void {
        logError('A component threw while rendering', error);
    }

    returnToBrowser = (): void => {
        this.props.onReturn?.();
        this.setState({ hasFailed: false });
    };

    render(): ReactNode {
        if (!this.state.hasFailed) {
            return this.props.children;
        }
        return (
            <BareScreen>
                <StatusBody
                    icon={TriangleAlert}
                    title="Atoll couldn't show this screen"
                    message="Your tabs are still open, and you're still signed in."
                    action={{ label: 'Return to Browser', onPress: this.returnToBrowser }}
                />
            </BareScreen>
        );
    }
}
