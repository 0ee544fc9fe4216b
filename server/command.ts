/** Runs an entry point. A failure ends the process with its message and no stack. */
export const runCommand = (main: () => Promise<unknown>) => {
    main().catch((error: unknown) => {
        console.error(error instanceof Error ? error.message : error);
        process.exit(1);
    });
};
