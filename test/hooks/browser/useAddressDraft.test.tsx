import { renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { useAddressDraft } from '../../../src/hooks/browser/useAddressDraft';
import { runAndSettle } from '../../support/renderApp';
import { startTestApp } from '../../support/testApp';

it('does not render its caller on a keystroke', async () => {
    const { store } = await startTestApp();
    const useCountedDraft = jest.fn(useAddressDraft);
    const { result } = renderHook(useCountedDraft, { wrapper: props => <Provider store={store} {...props} /> });

    await runAndSettle(() => result.current.changeText('kelp'));

    expect(result.current.getState().text).toBe('kelp');
    expect(useCountedDraft).toHaveBeenCalledTimes(1);
});
