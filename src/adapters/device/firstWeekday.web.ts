interface LocaleWithWeek extends Intl.Locale {
    getWeekInfo?: () => { firstDay: number };
}

/** Browsers count from 1 for Monday. */
export const firstWeekday = (): number => {
    const locale: LocaleWithWeek = new Intl.Locale(Intl.DateTimeFormat().resolvedOptions().locale);
    return (locale.getWeekInfo?.().firstDay ?? 1) % 7;
};
