/**
 * Names that a cooperative's records commonly hold. The words of one entry stand for each other, so "carreto" and
 * "freight" find a line called "Frete". The producer's own records add to these.
 */
export const COMMON_NAMES = {
    item: `racao|racoes|feed|concentrado|trato|ration sal|salt mineral|minerais detergente|detergent|sabao alcalino|alkaline acido|acid
        milho|corn soja|soy|soybean farelo|bran|meal silagem|silage feno|hay adubo|fertilizante|fertilizer|fertiliser
        semente|seed ureia|urea calcario|lime vacina|vaccine vermifugo|dewormer|wormer carrapaticida antibiotico|antibiotic
        remedio|medicamento|medicine|medication iodo|iodine cloro|chlorine luva|glove filtro|filter arame|wire bota|boot
        balde|bucket teteira|liner diesel gasolina|petrol|gasoline combustivel|fuel oleo|oil semen veneno|herbicida
        desinfetante|sanitizante|disinfectant|sanitizer papel|paper toalha|towel seringa|syringe trator|tractor
        ferramenta|tool cafe|coffee queijo|cheese lactacao|lactation aftosa mastite|mastitis`,
    line: `funrural|fundorural frete|carreto|transporte|freight|transport|haulage|hauling|shipping
        adiantamento|vale|adiantado|advance senar inss imposto|tax|taxes taxa|fee emprestimo|financiamento|loan parcela|instalment
        cota|quota|share capital mensalidade|membership contribuicao|contribution seguro|insurance plano|plan saude|health
        assistencia|assistance tecnica|technical veterinario|veterinaria|vet|veterinary inseminacao|insemination
        sindicato|union juro|interest multa|penalidade|penalty energia|electricity`,
    /** Measures of the milk itself, which the records know only as the reason for a bonus or a discount. */
    grade: 'qualidade|quality gordura|fat|butterfat proteina|protein ccs|somatic cbt|bacteria fidelidade|loyalty solido|solid',
};
