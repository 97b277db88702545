import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StatusBody } from './StatusBody';

interface ImportRefusalProps {
    message: string;
    onChooseFile: () => Promise<void>;
}

/** Says why a chosen file cannot be imported, and offers the picker again. */
export function ImportRefusal({ message, onChooseFile }: ImportRefusalProps): ReactNode {
    return (
        <StatusBody
            icon={TriangleAlert}
            title="Couldn't import that file"
            message={message}
            action={{ label: 'Choose Another File', onPress: onChooseFile }}
        />
    );
}
