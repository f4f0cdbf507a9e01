import {MAX_TANK_TEMPERATURE} from '../../../domain/production';
import {translated} from './translated';

export const productionText = translated({
    pt: {
        total: 'Total do mês',
        average: 'Média diária',
        averageBasis: (days: number) => (days === 1 ? 'Em 1 dia com coleta' : `Nos ${days} dias com coleta`),
        empty: 'Nenhuma entrega registrada ainda',
        emptyAdvice: 'As coletas aparecem aqui assim que a cooperativa lança.',
        chart: 'Litros por dia',
        chartDay: (day: number, liters: string) => `dia ${day}, ${liters} litros`,
        axisDay: (day: number) => `Dia ${day}`,
        best: (liters: string) => `Maior dia: ${liters}`,
        days: 'Dia a dia',
        shift: {morning: 'Manhã', afternoon: 'Tarde'},
        tank: (name: string) => `tanque ${name}`,
        noTemperature: 'Sem temperatura',
        warm: 'Leite quente',
        aboveLimit: (temperature: string) => `${temperature}: quente, acima de ${MAX_TANK_TEMPERATURE}\u00a0°C`,
    },
    en: {
        total: 'Month total',
        average: 'Daily average',
        averageBasis: days => (days === 1 ? 'Over 1 day with a pickup' : `Over the ${days} days with a pickup`),
        empty: 'No deliveries recorded yet',
        emptyAdvice: 'Pickups appear here as soon as the cooperative records them.',
        chart: 'Liters per day',
        chartDay: (day, liters) => `day ${day}, ${liters} liters`,
        axisDay: day => `Day ${day}`,
        best: liters => `Best day: ${liters}`,
        days: 'Day by day',
        shift: {morning: 'Morning', afternoon: 'Afternoon'},
        tank: name => `tank ${name}`,
        noTemperature: 'No temperature',
        warm: 'Warm milk',
        aboveLimit: temperature => `${temperature}: warm, above ${MAX_TANK_TEMPERATURE}\u00a0°C`,
    },
});
