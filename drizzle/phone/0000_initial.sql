CREATE TABLE `stamps` (
	`kind` text NOT NULL,
	`id` text NOT NULL,
	`updatedAt` integer NOT NULL,
	`isDeleted` integer NOT NULL,
	`isDirty` integer NOT NULL,
	`refusedAt` integer,
	PRIMARY KEY(`kind`, `id`)
);
--> statement-breakpoint
CREATE INDEX `dirtyStamps` ON `stamps` (`kind`,`id`) WHERE isDirty = 1;--> statement-breakpoint
CREATE TABLE `syncState` (
	`ownerId` text PRIMARY KEY NOT NULL,
	`cursor` text,
	`clockOffsetMs` integer,
	`isJoining` integer NOT NULL,
	`syncedAt` integer
);
--> statement-breakpoint
CREATE TABLE `unreadRecords` (
	`kind` text NOT NULL,
	`id` text NOT NULL,
	`updatedAt` integer NOT NULL,
	`data` text,
	PRIMARY KEY(`kind`, `id`)
);
--> statement-breakpoint
CREATE TABLE `imports` (
	`id` text PRIMARY KEY NOT NULL,
	`app` text NOT NULL,
	`createdAt` integer NOT NULL,
	`summary` text NOT NULL,
	`choices` text NOT NULL,
	`sessionIds` text NOT NULL,
	`exerciseIds` text NOT NULL,
	`mealIds` text NOT NULL,
	`weighIns` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `fastingPlans` (
	`id` text PRIMARY KEY NOT NULL,
	`fastH` integer NOT NULL,
	`eatH` integer NOT NULL,
	`startedAt` integer,
	`state` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `fasts` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`startedAt` integer NOT NULL,
	`endedAt` integer NOT NULL,
	`goalH` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `fastsByDate` ON `fasts` (`date`);--> statement-breakpoint
CREATE TABLE `favouriteFoods` (
	`id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `foodEntries` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`moment` text NOT NULL,
	`name` text NOT NULL,
	`grams` real,
	`serving` text,
	`kcal` real NOT NULL,
	`proteinG` real NOT NULL,
	`carbsG` real NOT NULL,
	`fatG` real NOT NULL,
	`foodId` text,
	`source` text NOT NULL,
	`barcode` text,
	`createdAt` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `foodEntriesByDate` ON `foodEntries` (`date`,`createdAt`);--> statement-breakpoint
CREATE TABLE `mealPlans` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`days` text NOT NULL,
	`chosenAt` integer NOT NULL,
	`locked` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `ownFoods` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`kcal` real NOT NULL,
	`proteinG` real NOT NULL,
	`carbsG` real NOT NULL,
	`fatG` real NOT NULL,
	`barcode` text,
	`basis` text NOT NULL,
	`servingG` real,
	`grade` text
);
--> statement-breakpoint
CREATE TABLE `recipes` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`ingredients` text NOT NULL,
	`portions` text NOT NULL,
	`steps` text NOT NULL,
	`servings` integer NOT NULL,
	`kcal` real NOT NULL,
	`proteinG` real NOT NULL,
	`carbsG` real NOT NULL,
	`fatG` real NOT NULL,
	`mealType` text NOT NULL,
	`locked` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `reminders` (
	`id` text PRIMARY KEY NOT NULL,
	`moment` text NOT NULL,
	`time` text NOT NULL,
	`enabled` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `targets` (
	`id` text PRIMARY KEY NOT NULL,
	`kcalTarget` integer NOT NULL,
	`proteinG` integer NOT NULL,
	`carbsG` integer NOT NULL,
	`fatG` integer NOT NULL,
	`waterMl` integer NOT NULL,
	`paceKgPerWeek` real NOT NULL
);
--> statement-breakpoint
CREATE TABLE `waterLogs` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`ml` integer NOT NULL,
	`createdAt` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `waterLogsByDate` ON `waterLogs` (`date`);--> statement-breakpoint
CREATE TABLE `profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`language` text NOT NULL,
	`units` text NOT NULL,
	`heightCm` real,
	`sex` text,
	`birthYear` integer,
	`goalWeightKg` real,
	`goalStartKg` real,
	`disclaimerAccepted` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `dayStreaks` (
	`firstDate` text PRIMARY KEY NOT NULL,
	`lastDate` text NOT NULL,
	`dayCount` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `dayStreaksByDayCount` ON `dayStreaks` (`dayCount`);--> statement-breakpoint
CREATE TABLE `milestones` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `pendingMilestones` (
	`id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `weightLogs` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`kg` real NOT NULL
);
--> statement-breakpoint
CREATE INDEX `weightLogsByDate` ON `weightLogs` (`date`,`kg`);--> statement-breakpoint
CREATE TABLE `customExercises` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`instructions` text NOT NULL,
	`muscleGroup` text NOT NULL,
	`equipment` text NOT NULL,
	`measure` text NOT NULL,
	`oneSided` integer NOT NULL,
	`isArchived` integer NOT NULL,
	`locked` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `routines` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`weekdays` text NOT NULL,
	`items` text NOT NULL,
	`blocks` text NOT NULL,
	`source` text NOT NULL,
	`locked` integer NOT NULL,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sessionExercises` (
	`sessionId` text NOT NULL,
	`position` integer NOT NULL,
	`exerciseId` text NOT NULL,
	`blockId` text,
	`startedAt` integer NOT NULL,
	`workSets` integer NOT NULL,
	`oneRepMaxKg` real NOT NULL,
	`topWeightKg` real NOT NULL,
	`topReps` integer NOT NULL,
	`topDistanceM` real NOT NULL,
	`topHoldS` real NOT NULL,
	`sets` text NOT NULL,
	PRIMARY KEY(`sessionId`, `position`)
);
--> statement-breakpoint
CREATE INDEX `sessionExercisesByExercise` ON `sessionExercises` (`exerciseId`,`startedAt`,`oneRepMaxKg`,`topWeightKg`,`topReps`,`topDistanceM`,`topHoldS`);--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`routineId` text,
	`name` text NOT NULL,
	`date` text NOT NULL,
	`startedAt` integer NOT NULL,
	`endedAt` integer NOT NULL,
	`durationS` integer NOT NULL,
	`state` text NOT NULL,
	`volumeKg` real NOT NULL,
	`blocks` text NOT NULL,
	`note` text NOT NULL,
	`locked` integer NOT NULL,
	`snapshot` text,
	`plannedDayCount` integer
);
--> statement-breakpoint
CREATE INDEX `sessionsByDate` ON `sessions` (`date`,`state`);--> statement-breakpoint
CREATE INDEX `sessionsByStart` ON `sessions` (`startedAt`,`id`);--> statement-breakpoint
CREATE TABLE `ownVideos` (
	`id` text PRIMARY KEY NOT NULL,
	`exerciseId` text NOT NULL,
	`localUri` text NOT NULL,
	`durationS` real NOT NULL,
	`createdAt` integer NOT NULL,
	`locked` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `ownVideos_exerciseId_unique` ON `ownVideos` (`exerciseId`);