import {readFileSync} from 'node:fs';
import {afterAll, beforeAll, describe, expect, test} from 'vitest';
import {startFarm} from './farm';

/** In these files a line `= a | b` gives what the answers must hold, and the lines under it are the questions. */
function groupsIn(file) {
    return readFileSync(new URL(file, import.meta.url), 'utf8')
        .split(/^= /m)
        .slice(1)
        .map(group => group.trim().split('\n'))
        .map(([expected, ...questions]) => ({expected, questions}));
}

const FIGURE = /R\$|\d litros?|\d liters?|°C/;

let farm;
beforeAll(async () => void (farm = await startFarm()));
afterAll(() => farm.server.close());

async function wrongAnswers(questions, isRight) {
    const wrong = [];
    for (const question of questions) {
        const answer = await farm.ask(question);
        if (!isRight(answer ?? '')) {
            wrong.push(`${question} -> ${answer}`);
        }
    }
    return wrong;
}

describe('questions that the records answer', () => {
    test.each(groupsIn('answered.txt'))('$expected', async ({expected, questions}) => {
        const holdsAll = answer => expected.split(' | ').every(part => answer.includes(part));
        expect(await wrongAnswers(questions, holdsAll)).toEqual([]);
    });
});

describe('questions that get no figure', () => {
    test.each(groupsIn('declined.txt'))('$expected', async ({expected, questions}) => {
        const declines = answer =>
            expected.split(' | ').some(start => answer.startsWith(start)) && !FIGURE.test(answer);
        expect(await wrongAnswers(questions, declines)).toEqual([]);
    });
});
