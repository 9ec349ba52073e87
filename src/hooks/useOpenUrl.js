import { useServices } from './useServices';
import { useTask } from './useTask';

export function useOpenUrl() {
    const { system } = useServices();
    const runTask = useTask();
    return url => runTask('Couldn’t open the link', () => system.openUrl(url));
}
