/** Stands in for react-native-share, which takes only cached files, and rejects on a cancel unless told not to. */
import {CachesDirectoryPath, folder} from './fs';

export const shareSheet = {
    reset() {
        /** `shared` lists `{name, type, content, offersReaders}`. */
        Object.assign(this, {shared: [], userCancels: false});
    },
};
shareSheet.reset();

export default {
    async open({url, type, failOnCancel = true, showAppsToView = false}) {
        const content = folder.entries.get(url.replace('file://', ''))?.content;
        if (!url.startsWith(`file://${CachesDirectoryPath}/`) || !content) {
            throw new Error(`Failed to find configured root that contains ${url}`);
        }
        shareSheet.shared.push({name: url.split('/').pop(), type, content, offersReaders: showAppsToView});
        if (shareSheet.userCancels && failOnCancel) {
            throw new Error('User did not share');
        }
        return {success: !shareSheet.userCancels};
    },
};
