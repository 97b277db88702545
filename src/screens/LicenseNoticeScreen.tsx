import type { ReactNode } from 'react';
import { AppText } from '../components/AppText';
import { ScreenFrame } from '../components/ScreenFrame';
import { ScrollBody } from '../components/ScrollBody';
import { LICENSE_NOTICES } from '../generated/licenseNotices';
import type { ScreenProps } from '../types/routes';

/** The full text of one notice, reflowed to the screen's width. */
export function LicenseNoticeScreen({ route }: ScreenProps<'LicenseNotice'>): ReactNode {
    const notice = LICENSE_NOTICES.find(({ name }) => name === route.params.name);
    return (
        <ScreenFrame title={route.params.name} subtitle={notice?.license}>
            <ScrollBody>
                {notice?.paragraphs.map((paragraph, index) => (
                    <AppText key={index} selectable>
                        {paragraph}
                    </AppText>
                ))}
            </ScrollBody>
        </ScreenFrame>
    );
}
