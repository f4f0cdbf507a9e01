import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import type {Pickup} from '../../../../domain/entities';
import {formatLiters, formatTemperature} from '../../../../domain/format';
import {isWarm, type ProductionDay} from '../../../../domain/production';
import {Indented} from '../../components/Indented';
import {useReveal} from '../../components/Page';
import {Row} from '../../components/Row';
import {Tag} from '../../components/Tag';
import {capitalized, dayLabel} from '../../locales/dates';
import {productionText as text} from '../../locales/production';

interface Props {
    day: ProductionDay;
    /** "Today" or "Yesterday". Those two start open. */
    nickname?: string;
    /** The day that was tapped on Home, which is scrolled into sight. */
    sought: boolean;
}

function PickupRow({pickup}: {pickup: Pickup}): ReactElement {
    const {shift, time, tank, liters, tempC} = pickup;
    const title = [text.shift[shift], time, tank && text.tank(tank)].filter(Boolean).join(', ');
    const temperature = tempC === null ? text.noTemperature : formatTemperature(tempC);
    return (
        <Row title={title} value={formatLiters(liters)} detail={isWarm(pickup) ? undefined : temperature}>
            {isWarm(pickup) && <Tag tone="warning" icon="thermometer" label={text.aboveLimit(temperature)} />}
        </Row>
    );
}

export function DayRow({day, nickname, sought}: Props): ReactElement {
    const [open, setOpen] = useState(nickname !== undefined);
    const ref = useReveal(sought);
    return (
        <View ref={ref} collapsable={false}>
            <Row
                strong
                title={nickname ? `${nickname}, ${dayLabel(day.date)}` : capitalized(dayLabel(day.date))}
                value={formatLiters(day.liters)}
                expanded={open}
                actionIcon={open ? 'chevron-up' : 'chevron-down'}
                onPress={() => setOpen(!open)}>
                {day.warm && !open && <Tag tone="warning" icon="thermometer" label={text.warm} />}
            </Row>
            {open && (
                <Indented>
                    {day.pickups.map((pickup, index) => (
                        <PickupRow key={index} pickup={pickup} />
                    ))}
                </Indented>
            )}
        </View>
    );
}
