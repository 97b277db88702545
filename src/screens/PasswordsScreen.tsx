import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { ActionButton } from '../components/ActionButton';
import { IconAction } from '../components/IconAction';
import { LockedScreenFrame } from '../components/logins/LockedScreenFrame';
import { LoginList } from '../components/logins/LoginList';
import { LoginSelectionBar } from '../components/logins/LoginSelectionBar';
import { TransferProgress } from '../components/TransferProgress';
import { useDialogs } from '../context/DialogsContext';
import { useLoginExport } from '../hooks/logins/useLoginExport';
import { useLoginList } from '../hooks/logins/useLoginList';
import { usePasswordLock } from '../hooks/logins/usePasswordLock';
import { useBackHandler } from '../hooks/useBackHandler';
import type { ScreenProps } from '../types/routes';

/** One Space's logins, behind device authentication. */
export function PasswordsScreen({ navigation, route }: ScreenProps<'Passwords'>): ReactNode {
    const { spaceId, startsExport, totpLink } = route.params;
    const dialogs = useDialogs();
    const isUnlocked = usePasswordLock(spaceId);
    const list = useLoginList(spaceId);
    const { exportProgress, startExport } = useLoginExport(spaceId);
    useBackHandler(isUnlocked && list.selectedIds !== null, list.endSelection);

    const startRequestedExport = useEffectEvent(() => {
        navigation.setParams({ startsExport: false });
        startExport();
    });
    useEffect(() => {
        if (isUnlocked && startsExport) {
            startRequestedExport();
        }
    }, [isUnlocked, startsExport]);

    useEffect(() => {
        if (isUnlocked && totpLink) {
            navigation.setParams({ totpLink: undefined });
            navigation.navigate('LoginEditor', { spaceId, totpLink });
        }
    }, [isUnlocked, navigation, spaceId, totpLink]);

    const showMenu = (): void => {
        const nonEmptySpaceItems = [
            { label: 'Select Logins', icon: CircleCheck, onPress: list.startSelection },
            { label: 'Export Passwords', icon: FileUp, onPress: startExport },
        ];
        dialogs.showMenu({
            title: 'Passwords',
            items: [
                ...(list.isSpaceEmpty ? [] : nonEmptySpaceItems),
                {
                    label: 'Import Passwords',
                    icon: FileDown,
                    onPress: () => navigation.navigate('LoginImport', { spaceId }),
                },
                {
                    label: 'Never-Saved Sites',
                    icon: Ban,
                    onPress: () => navigation.navigate('LoginExclusions', { spaceId }),
                },
            ],
        });
    };

    const frameProps = list.selectedIds
        ? {
              title: `${list.selectedIds.size} selected`,
              leading: <IconAction icon={X} label="Cancel selection" onPress={list.endSelection} />,
              trailing: <ActionButton label="Select All" variant="plain" onPress={list.selectMatches} />,
              footer: (
                  <LoginSelectionBar spaceId={spaceId} loginIds={[...list.selectedIds]} onRemoved={list.endSelection} />
              ),
          }
        : {
              title: 'Passwords',
              trailing: exportProgress === null && (
                  <>
                      <IconAction
                          icon={Plus}
                          label="Add login"
                          onPress={() => navigation.navigate('LoginEditor', { spaceId })}
                      />
                      <IconAction icon={Ellipsis} label="More actions" onPress={showMenu} />
                  </>
              ),
          };

    return (
        <LockedScreenFrame spaceId={spaceId} {...frameProps}>
            {exportProgress === null ? (
                <LoginList spaceId={spaceId} list={list} />
            ) : (
                <TransferProgress label="Exporting passwords" progress={exportProgress} />
            )}
        </LockedScreenFrame>
    );
}
