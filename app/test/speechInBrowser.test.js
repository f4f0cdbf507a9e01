import {createDictation} from '../src/services/dictation.web';
import {createReadAloud} from '../src/services/readAloud.web';

function installRecognition({knowsLocal = true, availability = 'available', permission = 'granted'}) {
    const starts = [];
    class Recognition {
        static available = async ({processLocally}) => (processLocally ? availability : 'available');
        start() {
            starts.push({lang: this.lang, processLocally: this.processLocally});
            this.onresult({results: [[{transcript: 'quantos litros'}], [{transcript: ' ontem'}]]});
            this.onend();
        }
        abort() {}
    }
    if (knowsLocal) {
        Recognition.prototype.processLocally = false;
    }
    global.SpeechRecognition = Recognition;
    const permissions = {query: async () => ({state: permission})};
    Object.defineProperty(global, 'navigator', {configurable: true, value: {permissions}});
    return starts;
}

test('the browser recognises on the device', async () => {
    const starts = installRecognition({});
    expect(await createDictation().start('pt')).toEqual({kind: 'text', text: 'quantos litros ontem'});
    expect(starts).toEqual([{lang: 'pt-BR', processLocally: true}]);
});

test.each([
    [{knowsLocal: false}, 'unsupported'],
    [{availability: 'unavailable'}, 'unsupported'],
    [{availability: 'downloadable'}, 'languageMissing'],
    [{permission: 'denied'}, 'permissionDenied'],
])('a browser with %j never starts its recogniser', async (browser, kind) => {
    const starts = installRecognition(browser);
    expect(await createDictation().start('pt')).toEqual({kind});
    expect(starts).toEqual([]);
});

test('the browser reads aloud with a local voice or not at all', async () => {
    const voices = [{lang: 'pt-BR', localService: false}];
    const used = [];
    global.SpeechSynthesisUtterance = class {};
    global.speechSynthesis = {
        getVoices: () => voices,
        cancel() {},
        speak(utterance) {
            used.push(utterance.voice);
            utterance.onend();
        },
    };
    expect(await createReadAloud().speak('215 litros', 'pt')).toBe('noVoice');
    voices.push({lang: 'pt_BR', localService: true});
    expect(await createReadAloud().speak('215 litros', 'pt')).toBe('finished');
    expect(used).toEqual([voices[1]]);
});
