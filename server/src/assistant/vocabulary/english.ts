/** What English words mean, in the notation of the Portuguese list. Apostrophes are left out. */
export const ENGLISH: Record<string, string> = {
    TODAY: 'today',
    YESTERDAY: 'yesterday yday',
    '2 DAYS AGO': 'day_before_yesterday',
    TOMORROW: 'tomorrow',
    M1: 'january jan',
    M2: 'february feb',
    M3: 'march mar',
    M4: 'april apr',
    M5: 'may',
    M6: 'june jun',
    M7: 'july jul',
    M8: 'august aug',
    M9: 'september sep sept',
    M10: 'october oct',
    M11: 'november nov',
    M12: 'december dec',
    W1: 'monday mon',
    W2: 'tuesday tue',
    W3: 'wednesday wed',
    W4: 'thursday thu',
    W5: 'friday fri',
    W6: 'saturday sat',
    W7: 'sunday',
    'D25 M12': 'christmas xmas christmas_day',
    'D24 M12': 'christmas_eve',
    'D31 M12': 'new_year|years_eve',
    'D1 M1': 'new_year|years new_year|years_day',
    DAY: 'day',
    DAYS: 'days',
    WEEK: 'week',
    WEEKS: 'weeks',
    WEEKEND: 'weekend',
    FORTNIGHT: 'fortnight',
    HALF: 'half',
    MONTH: 'month',
    MONTHS: 'months',
    QUARTER: 'quarter',
    SEMESTER: 'semester',
    YEAR: 'year tax|calendar|fiscal_year',
    ANNUAL: 'annual yearly',
    YEARS: 'years',
    'THE WEEK': 'of|in|for_the_week',
    'THE MONTH': 'of|in|for_the_month mtd',
    'THE YEAR': 'ytd of|in|for_the_year',
    THIS: 'this',
    'TODAY MORNING': 'this_morning today_am',
    'TODAY AFTERNOON': 'this_afternoon|evening',
    NOW: 'now current currently at_the_moment',
    PAST2: 'before_last',
    LAST: 'last latest past previous recent newest most_recent|recently',
    'LAST STATEMENT': 'last|latest_closed_month',
    'WEEK PRIOR': 'previous|prior_week',
    'MONTH PRIOR': 'previous|prior_month',
    'YEAR PRIOR': 'previous|prior_year',
    'LAST WEEK': 'last_weeks',
    'LAST MONTH': 'last_months',
    'LAST YEAR': 'last_years',
    'YESTERDAY MORNING': 'yesterday_am',
    NEXT: 'next upcoming',
    AGO: 'ago',
    SINCE: 'since',
    UNTIL: 'until till through thru up_to',
    TO: 'to',
    BETWEEN: 'between',
    SOFAR: 'so_far to_date until|till_now|today up_to_now|today',
    START: 'start beginning',
    END: 'end',
    'SAME MONTH': 'same_month',
    EVER: 'ever all_time',
    SOMETIME: 'that_day time period',
    VAGUE: `before after night tonight season harvest summer winter spring autumn easter carnival holiday holidays
        lately recently early late mid middle weekly weekdays weekends few couple while same other per|each_week
        per|each_year that_week|month|year the_last_weeks|months|years`,
    MORNING: 'morning mornings first_thing',
    'MORNING PICKUP': 'early_pickup|collection|milking|delivery',
    AFTERNOON: 'pm afternoon afternoons evening',
    SHIFT: 'shift shifts',

    HOWMUCH: 'how_much|big|large total',
    HOWMANY: 'how_many count quantity number_of',
    WHICH: 'which',
    'WHICH MONTH': 'what_month',
    WHEN: 'when date dates',
    'WHEN DAY': 'what|which_day',
    'WHEN PAYMENT': 'payday pay_day',
    CLOCK: 'what_time',
    NUMBER: 'number numbers',
    AND: 'and plus',
    OR: 'or',
    AVERAGE: 'typical average avg mean averaging averaged',
    MORE: `more most highest biggest largest maximum max peak top higher bigger most_expensive strongest
        greatest priciest`,
    'JUDGED MORE': 'best better',
    'JUDGED LESS': 'worst worse',
    'MORE DAY': 'record_day',
    LESS: 'less least lowest smallest minimum min fewest fewer lower weakest cheapest poorest slowest',
    'MORE TEMPERATURE': 'warmest hottest',
    'LESS TEMPERATURE': 'coldest coolest',
    ABOVE: 'above over exceed exceeded more|higher_than',
    BELOW: 'below under less|lower_than',
    THAN: 'than compared',
    COMPARE: `compare comparison difference versus vs against increase increased decrease decreased change changed rise
        rose drop dropped go|gone|went_up|down up_or_down comparing improve improved grow grew fall fell gone_up
        stack stack_up`,
    PERDAY: 'daily per|each|a|by_day day_by_day',
    PERMONTH: 'monthly per|each|a|by_month month_by_month',
    'PERPICKUP PICKUP': 'per|each_pickup|delivery|collection',
    TIMES: 'times often',

    LITERS: 'leaders liters litres liter litre production volume output yield productive',
    MILK: 'milk',
    'HOWMUCH MILK LITERS': 'how_much_milk',
    DELIVER: `deliver delivered delivering produce produced producing send sent ship shipped supply supplied collect
        collected milked pick picked my|the_cows|herd_give|gave|produce|produced sending supplying hauled haul
        drop|dropped_off turn|turned|hand|handed_in left|leave_the_farm take|took_off_us|me`,
    SELL: 'sell sold sales',
    PICKUP: `pickup pickups delivery deliveries collection collections milking milkings truck tanker reading readings
        driver hauler shipment shipments load loads`,
    TEMPERATURE: 'temperature temperatures temp temps degree degrees cold how_warm|hot',
    WARM: 'warm hot amber flagged warning warnings alert alerts',
    LIMIT: 'limit high problem problems',
    TANK: 'tank',
    PRICE: 'price prices rate cost going_for',
    PERLITER: 'per|a|each|the_liter|litre',
    GROSS: `gross revenue pre_deduction|deductions before_deductions|discounts before_the|any_deductions|discounts grossed before_anything
        before_anything_was_taken_out|off`,
    NET: `net take|took_home after_deductions|discounts after_the|all_deductions|discounts is|was|have|had_left left_over|for|with|after clear cleared
        netted pocket pocketed bottom_line leave_me after_everything after_everything_came_off after_all_the|my_deductions|discounts`,
    PAYMENT: `payment payments paycheck paycheque cheque payout deposit deposited receive received earn earned earning
        make made milk|my_check get|got|getting|be_paid receiving wage wages salary transferred transfer credited
        settled proceeds pay|paid_me`,
    'LAST PAYMENT': 'last|latest_check',
    'PAYMENT FUTURE': 'owed balance owe|owes_me',
    PAY: 'pay paid paying pays',
    STATEMENT: 'statement statements payslip summary settlement',
    CLOSED: 'closed close open final finalised finalized',
    ESTIMATE: `estimate estimated expected expect forecast projected provisional projection expecting likely on_track|course
        if_the_month_ended|closed_today`,
    MONEY: 'money reais value amount worth',
    DISCOUNT: `discount discounts discounted deduction deductions deducted deduct withheld charged charge charges
        taken|take|took_off|out docked dock withhold withholding subtracted held_back came|come_off clawed_back eat|ate_out|into`,
    BONUS: 'bonus bonuses premium incentive premiums incentives extra',
    STORE: 'store shop',
    BUY: 'buy bought purchase purchases purchased shopping order orders ordered buying',
    SPEND: 'spend spent spending expense expenses owe did_i_pay have_i_paid set_me|us_back',
    ITEM: 'item items product products supplies',
    UNIT: 'bag bags sack sacks kilograms units bottles',
    INVOICE: 'invoice_no invoice invoices invoiced',
    ISSUED: 'i_issue|issued issued_by_me',
    CANCELLED: 'cancelled canceled voided',
    REJECTED: 'rejected refused',
    PENDING: 'pending',
    AUTHORISED: 'authorised authorized approved',
    INCOME: 'income earnings',
    'INCOME TAXRETURN': 'income_tax tax_return income_tax_return income_statement declare for_tax|taxes for_my_taxes',
    FUTURE: 'will gonna going_to due',

    NOT: 'not no without didnt wasnt never miss missed skipped',
    EXCEPT: 'except excluding besides minus percent percentage double twice',
    IF: 'if would suppose supposing assuming imagine',
    WHY: 'why because',
    COOPERATIVE: 'cooperative co_op',
    PERSON: `neighbor neighbour neighbors neighbours brother sister father mother son daughter cousin uncle wife husband
        he she his her their someone everyone everybody else who others another farmers producers members region john
        mary partner employee worker colleague anyone anybody somebody did|does_my_friend`,
    NOTKEPT: `cow cows herd cattle calf calves heifers beef profit acidity gallons gallon pounds dollar dollars spoiled
        bank_balance`,
    ELSEWHERE: `weather rain outside joke password phone address cancel delete update ignore how_to how_do|can_i
        should_i_buy|sell|do advice recommend ideal filled_up`,

    '#advance': 'cash_advance',
    '#health': 'health_insurance',
    'BONUS #volume': 'volume_bonus',
};

export const ENGLISH_CHATTER = `
    add|adds|added|adding|come|comes|came|sum|sums|summed|total|totals_up_to
    the a an of in on at for from by with about as into during within that it its there here i im ive id me my mine we
    our us you your they them what whats how hows is are was were am be been being do does did done have has had get
    got getting can could should may_i would_like|you i_would like want wanted need know tell show give let lets see
    look looking check find say remind list help wondering wonder know|see|check|me|wondering|wonder_if if_possible
    if_you_can or_not not_sure dont cant remember forgot curious question quick quickly hi gday hiya hello hey good
    good_morning|afternoon|evening|day please pls plz thanks thank thx cheers sorry ok okay so well just um uh oh yes
    mate buddy friend sir dear assistant app kindly again also too very really exactly exact roughly approximately
    actually already yet still then right totals overall altogether all whole entire full sum combined together both
    any anything some much many each every up out off down come came coming go went doing bring brought add end_up
    ended_up put take took reach reached recorded record records logged registered shown listed used issued issue
    status fiscal details breakdown break itemise itemize figure figures farm dairy bank account accountant back_in|on
    thing things enough fine over_the to|at|from_the_cooperative|coop to|at|from_the_co_op purposes report unit able
    possible available confirm provide pull fetch display read explain calculate work figure_out summarize summarise
    appreciate appreciated greetings howdy hiya pal folks guys anyway basically precisely around approx ballpark basis
    alright great nice bad wrong happen happened manage managed hit stand standing sitting run running turn turned
    land landed arrive arrived applied apply offered measured weighed raw fresh worked per theres youre info
    information data history result results overview grand cumulative accumulated regarding concerning related bill
    tab line lines hand handed u r ur ya gimme wanna lemme idea mind telling showing giving checking
    asking ask hoping hope trying try keen sure certain recall think guess actual specific specifically
    particular single complete kind gave given gone goes seen saw
    looks shaping shape_up adds added amounted totaled totalled tally measure reported posted entered
    showed shows says said according own myself ours place property operation
    one_more_thing|question by_the_way btw lol hmm huh yo sup wow awesome perfect lovely brilliant goodbye bye
    split i_end|finish|ended|finished dig across everything how_far wise barbed only alone excuse pardon bother go|gone|went|come|came_through`;

/** The commonest of the names in goods.ts, which tell the language of a question as short as "freight jan". */
export const ENGLISH_NAMES = /^(feed|freight|haulage|advance|salt|vaccines?|health|quality)$/;
