import {spawnSync} from 'node:child_process';
import {readdirSync} from 'node:fs';
import {join} from 'node:path';
import {expect, test} from 'vitest';
import {MODULES, read, ROOT} from './project';

const VOICE = '@react-native-voice/voice';
const TTS = 'react-native-tts';

/** All of a library's native code for one platform, without comments. */
function source(library, platform) {
    const folder = join(MODULES, library, platform);
    return readdirSync(folder, {recursive: true, encoding: 'utf8'})
        .filter(file => /\.(java|kt|mm?|swift)$/.test(file))
        .map(file => read(folder, file).replace(/\/\*[^]*?\*\/|(?<!:)\/\/.*/g, ''))
        .join('\n');
}

test.each([VOICE, TTS])('the patch for the installed %s is applied in full', library => {
    const {version} = JSON.parse(read(MODULES, library, 'package.json'));
    const patch = `patches/${library.replace('/', '+')}+${version}.patch`;
    const check = spawnSync('git', ['apply', '--reverse', '--check', patch], {cwd: ROOT, encoding: 'utf8'});
    expect(check).toMatchObject({status: 0});
});

test.each([
    [VOICE, 'android.speech.RecognitionService'],
    [TTS, 'android.intent.action.TTS_SERVICE'],
])('%s has nothing that current Gradle refuses, and can see its service', (library, service) => {
    const gradle = read(MODULES, library, 'android/build.gradle');
    expect(gradle).toContain('namespace');
    expect(gradle).not.toMatch(/jcenter|com\.android\.support|tools\.build/);
    expect(read(MODULES, library, 'android/src/main/AndroidManifest.xml')).toContain(service);
});

test('Android can create only the on-device recogniser', () => {
    const java = source(VOICE, 'android');
    expect(java.match(/create\w*SpeechRecognizer/g)).toEqual(['createOnDeviceSpeechRecognizer']);
    expect(java).toMatch(/if \(!isOnDeviceAvailable\(\)\) \{\s+throw [^}]+\}\s+speech = SpeechRecognizer\.create/);
    expect(java).not.toMatch(/startActivity|requestPermissions/);
});

test('iOS has one recognition task, reached only with on-device recognition supported and required', () => {
    const code = source(VOICE, 'ios');
    const setUp = code.match(/^- \(void\) setupAndStartRecognizing[^]*?^\}/m)![0];
    expect(code.match(/RecognitionRequest (alloc|new)|requiresOnDeviceRecognition.*|recognitionTaskWith\S+/g)).toEqual([
        'RecognitionRequest alloc',
        'requiresOnDeviceRecognition = YES;',
        'recognitionTaskWithRequest:self.recognitionRequest',
    ]);
    expect(setUp).toMatch(
        /if \(!self\.speechRecognizer\.supportsOnDeviceRecognition\) \{(\n {8}.*)*\n {8}return;\n {4}\}[^]*recognitionTaskWith/,
    );
});

test('the recogniser writes no audio file', () => {
    expect(source(VOICE, 'android') + source(VOICE, 'ios')).not.toMatch(
        /java\.io|MediaRecorder|AVAudioFile|AVAudioRecorder|writeTo/,
    );
});

test('the modules fit the new architecture', () => {
    expect(read(MODULES, VOICE, 'dist/index.js')).toContain('NativeModules.Voice;');
    expect(source(VOICE, 'android')).toMatch(/getName\(\) \{\s+return "Voice";/);
    expect(source(TTS, 'ios')).not.toContain('BOOL *');
});
