// Runs in the page world of every frame. WebView gives the app neither the bytes of a blob: download nor a link's
// `download` attribute, so this script supplies both. DownloadChannel.kt documents the messages.
(() => {
    const CHUNK_BYTE_COUNT = 384 * 1024;
    const { atollDownload, navigation } = globalThis;
    const blobByUrl = new Map();
    // Pages revoke a URL right after they start its download, which is before the user has accepted it.
    const retainedBlobByUrl = new Map();
    let isFrameRegistered = false;

    function postFields(...fields) {
        atollDownload.postMessage(fields.join('\n'));
    }

    // A Content-Security-Policy can forbid fetching a blob: URL, so fetch serves only those created elsewhere.
    async function findBlob(url) {
        try {
            return retainedBlobByUrl.get(url) ?? blobByUrl.get(url) ?? (await (await fetch(url)).blob());
        } catch {
            return null;
        }
    }

    function postChunk(chunkId, chunk) {
        const reader = new FileReader();
        reader.onload = () => postFields('chunk', chunkId, reader.result);
        reader.onerror = () => postFields('error', chunkId, '');
        reader.readAsDataURL(chunk);
    }

    URL.createObjectURL = new Proxy(URL.createObjectURL, {
        apply(createObjectUrl, receiver, args) {
            const url = Reflect.apply(createObjectUrl, receiver, args);
            if (args[0] instanceof Blob) {
                blobByUrl.set(url, args[0]);
            }
            if (!isFrameRegistered) {
                isFrameRegistered = true;
                postFields('register', '', '');
            }
            return url;
        },
    });

    URL.revokeObjectURL = new Proxy(URL.revokeObjectURL, {
        apply(revokeObjectUrl, receiver, args) {
            blobByUrl.delete(args[0]);
            return Reflect.apply(revokeObjectUrl, receiver, args);
        },
    });

    navigation?.addEventListener('navigate', ({ destination: { url }, downloadRequest }) => {
        const isBlob = url.startsWith('blob:');
        if (isBlob) {
            retainedBlobByUrl.set(url, findBlob(url));
        }
        if (isBlob || downloadRequest) {
            postFields('register', url.slice(0, 256), downloadRequest);
        }
    });

    atollDownload.onmessage = async event => {
        const [chunkId, url, offsetText] = event.data.split('\n');
        const offset = Number(offsetText);
        const blob = await findBlob(url);
        if (!blob) {
            postFields('error', chunkId, '');
            return;
        }
        if (offset < blob.size) {
            retainedBlobByUrl.set(url, blob);
        } else {
            retainedBlobByUrl.delete(url);
        }
        // A comma in the type, as in a list of codecs, would end the header of the data: URL.
        const [mimeType] = blob.type.split(/[;,]/);
        postChunk(chunkId, blob.slice(offset, offset + CHUNK_BYTE_COUNT, mimeType));
    };
})();
