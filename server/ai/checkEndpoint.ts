import { createCanvas, loadImage } from '@napi-rs/canvas';
import { readFile } from 'node:fs/promises';
import { PHOTO_FORMAT } from '@src/core/ai/photo';
import { DEFAULT_ANSWERS } from '@src/core/coach/questionnaire';
import { generatePlan } from '../coach/generatePlan';
import { runCommand } from '../command';
import { readSettings } from '../settings';
import { estimatePhoto } from './estimatePhoto';
import { generateRecipe } from './generateRecipe';
import { createHttpModel } from './model/httpModel';
import { ModelError, type Model, type ModelContext } from './model/model';
import { modelSettingsSchema } from './model/settings';
import { AI_TIMEOUTS, runModelJob } from './runModelJob';

/** The image at `photoPath`, compressed as the app does it, or a blank image without a path. */
const encodePhoto = async (photoPath: string | undefined) => {
    const { maxSidePx, jpegQuality } = PHOTO_FORMAT;
    const image = photoPath
        ? await loadImage(await readFile(photoPath))
        : createCanvas(maxSidePx, maxSidePx);
    const scale = Math.min(1, maxSidePx / Math.max(image.width, image.height));
    const canvas = createCanvas(Math.round(image.width * scale), Math.round(image.height * scale));
    canvas.getContext('2d').drawImage(image, 0, 0, canvas.width, canvas.height);
    return (await canvas.encode('jpeg', jpegQuality * 100)).toString('base64');
};

const checkRecipe = async (context: ModelContext) => {
    const recipe = await generateRecipe(context, {
        language: 'en',
        ingredients: ['chicken', 'rice', 'broccoli'],
        goal: 'balanced',
        mealType: 'dinner',
        kcalLimit: 600,
    });
    if (!recipe) throw new Error('The model returned no recipe for edible ingredients.');
    return `"${recipe.title}", ${Math.round(recipe.kcal)} kcal`;
};

const checkPhoto = async (context: ModelContext, jpegBase64: string) => {
    const items = await estimatePhoto(context, { language: 'en', hint: '', jpegBase64 });
    return items.map(({ name, kcal }) => `${name} ${kcal} kcal`).join(', ') || 'no food';
};

const checkCoach = async (context: ModelContext) => {
    const plan = await generatePlan(context, {
        ...DEFAULT_ANSWERS,
        language: 'en',
        units: 'kg',
        kcalTarget: 2400,
        proteinG: 140,
    });
    return `${plan.sessions.length} routines, ${plan.menus.length} menus`;
};

const describeFailure = (error: unknown): string => {
    if (!(error instanceof Error)) return String(error);
    return error.cause instanceof ModelError
        ? `${error.cause.code}: ${error.cause.message}`
        : error.message;
};

const runCheck = async (
    model: Model,
    name: string,
    timeoutMs: number,
    check: (context: ModelContext) => Promise<string>,
) => {
    const startTime = performance.now();
    const outcome = await runModelJob(model, timeoutMs, check).then(
        (summary) => `ok      ${summary}`,
        (error: unknown) => {
            process.exitCode = 1;
            return `FAILED  ${describeFailure(error)}`;
        },
    );
    const elapsedS = ((performance.now() - startTime) / 1000).toFixed(1);
    console.log(`${name.padEnd(8)}${`${elapsedS} s of ${timeoutMs / 1000}`.padEnd(16)}${outcome}`);
};

runCommand(async () => {
    const model = createHttpModel(readSettings(modelSettingsSchema));
    if (!model)
        throw new Error('AI_BASE_URL is missing. It must be the address of the endpoint to check.');
    const jpegBase64 = await encodePhoto(process.argv[2]);

    await runCheck(model, 'recipe', AI_TIMEOUTS.requestMs, checkRecipe);
    await runCheck(model, 'photo', AI_TIMEOUTS.requestMs, (context) =>
        checkPhoto(context, jpegBase64),
    );
    await runCheck(model, 'coach', AI_TIMEOUTS.coachPlanMs, checkCoach);
});
