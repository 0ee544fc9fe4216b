import type { Answers } from '@src/core/imports/conventions';
import { readLog } from '@src/core/imports/readLog';
import { readTable } from '@src/core/imports/table';
import { sourceOf } from '@test/stand-ins/memoryFiles';

export const parseCsv = async (text: string, answers: Answers = {}) => {
    const log = await readLog(await readTable(sourceOf(text)), answers);
    const workouts = log.workouts.map(({ record }) => record);
    return {
        app: log.app,
        workouts,
        sets: workouts.flatMap(({ exercises }) => exercises.flatMap(({ sets }) => sets)),
        meals: log.meals.map(({ record }) => record),
        weighIns: log.weighIns.map(({ record }) => record),
        skipped: log.skipped,
        questions: log.questions.map(({ topic }) => topic),
    };
};

const FULL_WIDTH_OFFSET = 0xfee0;

export const convertToFullWidth = (text: string) =>
    text.replace(/[a-z]/gi, (letter) =>
        String.fromCharCode(letter.charCodeAt(0) + FULL_WIDTH_OFFSET),
    );
