/**
 * What Portuguese words mean, without accents. `_` joins the words of a phrase, `a|b` gives a choice for one of its
 * words, and `*` stands for a regular verb's forms. The longest phrase wins.
 */
export const PORTUGUESE: Record<string, string> = {
    TODAY: 'hoje dia_de_hoje',
    YESTERDAY: 'ontem dia_de_ontem',
    '2 DAYS AGO': `anteontem antiontem antonte antontem anteonte antionte antesdeontem antes_de_ontem
        ante|antes|anti_ontem`,
    '3 DAYS AGO': `trasantontem trasanteontem tresantontem tresantonte trasantonte transantontem ternantonte
        antes_de_anteontem tras_anteontem|antontem`,
    TOMORROW: 'amanha',
    M1: 'janeiro jan',
    M2: 'fevereiro fev',
    M3: 'marco mar',
    M4: 'abril abr',
    M5: 'maio mai',
    M6: 'junho jun',
    M7: 'julho jul',
    M8: 'agosto ago',
    M9: 'setembro set',
    M10: 'outubro out',
    M11: 'novembro nov',
    M12: 'dezembro',
    W1: 'segunda seg segunda|2o_feira',
    W2: 'terca terca|3o_feira',
    W3: 'quarta quarta|4o_feira',
    W4: 'quinta quinta|5o_feira',
    W5: 'sexta sex sexta|cesta|sesta|6o_feira',
    W6: 'sabado sab',
    W7: 'domingo dom',
    'D25 M12': 'natal',
    'D24 M12': 'vespera_de|do_natal',
    'D31 M12': 'reveillon virada_de|do_ano vespera_de|do_ano_novo',
    'D1 M1': 'ano_novo',
    'D1 M1 UNTIL': 'virada_de|do_ano_ate',
    'SINCE D1 M1': 'desde_a_virada_de|do_ano virada_de|do_ano_pra|para|ate_ca|agora|aqui',
    'D21 M4': 'tiradentes',
    'D2 M11': 'finados',
    O1: 'primeiro primeira',
    O2: 'segundo',
    O3: 'terceiro terceira',
    'O4 QUARTER': 'quarto_trimestre',
    'O2 FORTNIGHT': 'segunda_quinzena',
    'O2 HALF': 'segunda_metade',
    'O2 WEEK': 'segunda_semana',
    'O4 WEEK': 'quarta_semana',
    FIRSTS: 'primeiros primeiras',
    DAY: 'dia em_1|um_dia em_1|um_so|unico_dia num_so|unico_dia',
    DAYS: 'dias',
    WEEK: 'semana',
    WEEKS: 'semanas',
    WEEKEND: 'fds fim|final_de_semana',
    FORTNIGHT: 'quinzena',
    HALF: 'metade',
    MONTH: 'mes competencia',
    MONTHS: 'meses',
    BIMESTER: 'bimestre',
    QUARTER: 'trimestre',
    SEMESTER: 'semestre',
    YEAR: 'ano ano_base ano_calendario exercicio',
    ANNUAL: 'anual',
    YEARS: 'anos',
    'THE WEEK': 'na|da_semana',
    'THE MONTH': 'no|do_mes mes_que_estamos|tamo|corre mes_em_que_estamos mes_que_ta|esta_correndo',
    'THE YEAR': 'no|do_ano',
    THIS: 'este esse essa neste nesse nesta nessa deste desse desta dessa presente',
    'THIS WEEK': 'esta_semana',
    'TODAY MORNING': 'esta|essa|nesta|nessa|desta|dessa_manha agora_cedo agora_de|pela_manha',
    'TODAY AFTERNOON': 'esta|essa|nesta|nessa|desta|dessa_tarde agora_a|de_tarde',
    NOW: 'agora atual atualmente corrente vigente no|nesse|neste_momento hoje_em_dia em_curso|andamento',
    PAST: 'passado passada que_passou|acabou|terminou que_se_passou findo que_passo',
    PRIOR: 'anterior',
    'MONTH PAST': 'mesmo_mes_passado',
    'WEEK PAST': 'sem_passada',
    PAST2: 'retrasado retrasada',
    LAST: 'ultimo ultima derradeiro derradeira recente mais_recente|nova|novo',
    LASTS: `ultimos ultimas recentes mais_recentes esses|nesses|desses|estes|nestes|destes_ultimos
        essas|nessas|dessas|estas|nestas_ultimas`,
    'LAST PICKUP': 'coleta|entrega_passada|anterior',
    'LAST PAYMENT': 'pagamento|acerto|cheque|folha_passado|passada|anterior',
    'LAST STATEMENT': 'ultimo_mes_fechado|pago ultimo_mes_que_fechou',
    NEXT: 'proximo proxima que_vem que_entra',
    AGO: 'atras',
    BACK: 'ha faz',
    SINCE: 'desde a_partir apartir',
    UNTIL: 'ate',
    TO: 'a ao',
    BETWEEN: 'entre',
    SOFAR: `ate_agora|hoje|aqui ate_o_momento ate_o_dia_de_hoje por_enquanto pra|para_ca em_diante ate_entao
        ate_esse|este_momento ate_o_presente_momento ate_a_data_de_hoje ja_vai_em`,
    START: 'comeco inicio principio',
    END: 'fim final',
    'SAME MONTH': 'mesmo_mes',
    EVER: 'desde_sempre todos_os_tempos na|da_vida da_historia desde_que_entrei|comecei',
    SOMETIME: 'naquele|daquele|aquele_dia|mes nesse|desse_dia periodo vez intervalo ocasiao',
    // Harmless before a thing, as in "aquele arame", and vague before anything else.
    THAT: 'aquele aquela naquele naquela daquele daquela',
    VAGUE: `antes depois apos seguinte penultimo penultima antepenultimo vespera meados meio noite madrugada safra
        entressafra seca aguas inverno verao outono primavera pascoa carnaval quaresma feriado feriados festa
        aniversario epoca temporada outro outra esses nesses desses estes
        ultimamente recentemente antigamente proximos proximas semanal quinzenal uteis util santa sabados domingos
        segundas tercas quartas quintas sextas decada seculo mesmo_dia|periodo mesma_semana por|cada|toda_semana
        por|cada_ano por_hora`,
    MORNING: `manha manhas cedo cedinho manhazinha matutino matutina matinal primeira_ordenha primeiro_turno amanhecer
        antes_do_almoco primeira_tirada`,
    AFTERNOON: `tarde tardes tardinha tardezinha vespertino vespertina segunda_ordenha|coleta segundo_turno entardecer
        depois_do_almoco segunda_tirada fim|final_da|de_tarde`,
    SHIFT: 'turno turnos cada|por_ordenha',

    'HOWMUCH MONEY': 'quanto_vale|valeu',
    HOWMUCH: 'total quanto que|qual_tanto quantia',
    HOWMANY: 'quantos quantas quantidade quantos|quantas_1000 quanta',
    WHICH: 'qual quais',
    'WHICH MONTH': 'que_mes',
    WHEN: 'quando data datas',
    'WHEN DAY': 'que|qual_dia qual_o_dia qual_e|foi_o_dia',
    CLOCK: 'hora horas horario',
    NUMBER: 'numero numeros numeracao',
    AND: 'e',
    OR: 'ou',
    AVERAGE: 'media medio medias um|1_dia_pelo|com|pro_outro um|1_dia_com_o_outro',
    'AVERAGE PERMONTH': 'um|1_mes_pelo|com_outro',
    MORE: `mais maior maximo maxima pico mais_alto|alta|caro|cara|forte auge mais_gordo|pesado|elevada|elevado
        campeao`,
    'JUDGED MORE': 'melhor',
    'JUDGED LESS': 'pior mais_ruim',
    'MORE EVER': 'recorde record',
    LESS: 'menos menor minimo minima mais_baixo|baixa|barato|barata|fraco|fraca|fraquinho mais_magro|pouco',
    'MORE TEMPERATURE': 'ate_quantos_graus mais_quente mais_esquentou esquentou_mais',
    'LESS TEMPERATURE': 'mais_frio|fria|gelado|gelada',
    ABOVE: 'acima mais_de superior_a passou|passei|passaram|passando_de|dos|do ultrapassar*',
    BELOW: 'abaixo menos_de inferior_a',
    THAN: 'do_que em_relacao comparado comparada perto_do|de frente_a|ao em_comparacao',
    'COMPARE THAN': `mais|menos|maior|menor|melhor|pior_que mais|menos_leite|litros_que mais_ou_menos_que
        mais_ou_menos_do|leite_que`,
    COMPARE: `comparar* comparacao comparativo diferenca versus vs x contra aumentar* aumento diminuiu diminui
        diminuiram subir* baixou abaixou melhorar* piorar* crescer* variacao variou mudou queda a_mais|menos desceu
        minguou perdeu_pra|para descer reduziu reducao evoluiu evolucao crescimento superou igual empatou lado_a_lado bota|poe|coloca_lado_a_lado`,
    // Its price, or how much of it there was.
    'PRICE COMPARE AND LITERS COMPARE': 'o_leite_subiu|baixou|abaixou|aumentou',
    FELL: 'caiu cairam caindo',
    PERDAY: 'diaria diario diariamente por|cada_dia dia_a|por_dia',
    PERMONTH: 'mensal mensalmente por|cada_mes mes_a|por_mes',
    'PERPICKUP PICKUP': 'por|cada_coleta|entrega',
    TIMES: 'vezes',

    LITERS: 'litros litro litragem producao volume produtivo produtividade fornecimento encheu',
    MILK: 'leite leitinho',
    'MILK LITERS': 'quanto_leite de_leite',
    DELIVER: `entregar* entregue entregues tirar* mandei mandamos mandou mandado mandados mandando puxar* produzir*
        coletar* recolher* enviei enviamos enviado enviados ordenhar* fornecer* botar* colocar* levou levaram levei
        levado buscou buscaram pegou pegaram carregou carregaram medir* captado captados
        to|tou|ta|tava|estou|tamo|estamos|ando|venho_tirando mandemo pus enviou enviaram enviando mandaram mandada
        carregado carregados carreguei captou captaram apanhou apanharam apanhado despachei despachado transportado
        transportados levados levamos pesou pesaram retirar* juntei`,
    SELL: 'vender* venda vendas render* fiz fizemos apurar* gerou gerei arrecadei',
    'FUTURE SELL': 'vou_tirar|pegar',
    PICKUP: `coleta coletas entrega entregas ordenha ordenhas tirada tiradas recolha medicao medicoes leitura leituras
        caminhao leiteiro freteiro carreteiro motorista transportador puxada viagem viagens remessa tanqueiro
        caminhoneiro coletor carro carreta regua carga cargas recolhimento recolhas captacao lancamento lancamentos
        pesagem tiragem o_moco|rapaz|homem|home_do_caminhao|leite`,
    TEMPERATURE: `temperatura temperaturas temp grau graus celsius termometro resfriado gelou resfriou gelando
        resfriador resfriamento refrigeracao graduacao quentura resfriando`,
    WARM: 'meio_quente|morno quente quentes esquentar* morno aquecer* amarelo alerta alertas aviso avisos morna laranja',
    'TEMPERATURE WARM': 'temperatura|temperaturas_alta|altas|elevada|ruim fora|passou|acima_da_temperatura',
    COLD: 'gelado frio',
    LIMIT: `limite permitido ideal padrao normal recomendado alta alto problema problemas
        fora_do_padrao|limite|normal|ideal aceitavel adequado adequada elevada elevado anormal`,
    TANK: 'tanque',
    PRICE: `valia
        preco precos cotacao custar* unitario a_como a_quanto quanto_ta|esta|anda_o_leite quanto_que_ta|esta_o_leite
        pagando|valendo_o|no|pelo_leite tabela preco|valor_base cotado`,
    PERLITER: 'por_litros o|do|no|por|pelo|cada|meu|ao|um_litro o|do|no|por|pelo|cada|meu|um_litro_de_leite',
    GROSS: `bruto bruta brutos faturar* faturamento sem_desconto|descontos|descontar sem_os|o_descontos|desconto
        antes_de|do|dos_desconto|descontos|descontar|abatimentos antes_de_tirar_os_descontos valor_cheio sem_tirar
        sem_tirar_os|o_descontos|desconto sem_nenhum_desconto antes_de_tirar antes_de_qualquer_desconto
        antes_de_abater|tirarem litro|litros_vezes|x_preco litro|litros_vezes_o_preco antes_das_deducoes sem_contar_os_descontos sem_as_deducoes`,
    NET: `liquido liquida liquidos limpo limpinho livre sobrar* no_bolso na_mao valor_final
        depois_de|do|dos_desconto|descontos|descontar|descontado
        com|tirando|apos|fora|menos|descontando_os_descontos|desconto ja_descontado|descontando ja_com_desconto
        descontando|descontado|tirando_tudo com|contando|somando_a|o_bonificacao|bonus sobras limpos livres liquidez
        pra|para_o_bolso pro_bolso no_meu_bolso depois_de_tudo depois_de_abater|descontar|tirar_tudo depois_de_todos_os_descontos depois_de_tirar_os|o_descontos|desconto
        com_todos_os_descontos tirando|descontando_todos_os_descontos apos|tirando_descontos depois_das_deducoes
        apos|tirando_as_deducoes tudo_descontado descontados_os_descontos`,
    PAYMENT: `pagamento pagamentos cheque cheques acerto acertos salario deposito pix ordenado receber* recebimento
        recebimentos ganhar* ganhos depositar* cair cai entrou entrar entra acertar* creditado embolsar* pingou pingar
        transferir* transferencia credito creditou creditaram repasse repassar* remuneracao vencimento liquidado liquidacao
        me_pagou|pagaram cooperativa|coop_depositou|transferiu|creditou|acertou|repassou`,
    'PAYMENT FUTURE': `saldo a|pra|para|por_receber receberei recebo em_haver devo_receber|ganhar
        quanto|eu_devo_receber|ganhar me_deve|devem|devendo ganharei caira pagara pagarao`,
    PAY: 'pagar* pagos',
    STATEMENT: `folha demonstrativo demonstrativos extrato holerite contracheque contra_cheque fechamento resumo recibo
        espelho boletim folhinha`,
    CLOSED: 'fechar* aberto aberta encerrado encerrou finalizado definitivo',
    ESTIMATE: `estimativa estimado estimada previsao previsto prevista previa projecao provisorio estima estimar
        expectativa esperar espero esperado provavel projetado se_o_mes_fechasse|acabasse|terminasse|fechar_hoje|agora
        se_fechasse|fechar_hoje|agora`,
    MONEY: 'reais real dinheiro grana valor valores conto contos pila r$ centavos dindin bufunfa trocado mangos',
    DISCOUNT: `contribuicao_do|ao|pro
        desconto descontos descontar* deducao deducoes deduzir* abater* abatimento abatimentos tiraram retido
        retiveram retencao retencoes cobrar* cobranca comeram cortaram segurou seguraram reteve retidos retida comeu
        integralizado integralizacao debitado debitaram debitou subtraido encargos mordida perdi_em|de|com_desconto|descontos cooperativa_me_tirou
        tirou|tirado_do|da_meu|minha_pagamento|cheque|acerto|folha`,
    BONUS: `bonificacao bonificacoes bonus premio premios premiacao gratificacao adicional incentivo acrescimo
        acrescimos acrescentaram bonificar* bonificado agio incentivos adicionais extra`,
    STORE: `loja lojinha agropecuaria armazem mercado mercadinho supermercado balcao agroloja farmacia
        farmacia|loja|casa_veterinaria lojas almoxarifado cooperloja`,
    BUY: `comprar* compras peguei panhei apanhei pegamos busquei adquiri fiado pendurei pendurado adquiridos adquirido comprinha
        comprinhas`,
    SPEND: `gastar* gastos despesa despesas paguei pagamos devendo divida debito quanto|eu_devo deixei torrei
        desembolsei investi consumi consumo custos despesinha`,
    ITEM: 'item itens produto produtos mercadoria mercadorias insumo insumos material materiais artigo artigos',
    UNIT: `saco sacos saca sacas sc quilo quilos kg kilo kilos unidade unidades dose doses frasco frascos galao galoes
        caixa caixas fardo fardos rolo rolos pacote pacotes tonelada toneladas sacaria bombona bombonas vidro vidros
        lata latas tubo tubos par pares metro metros`,
    INVOICE: `nota notas notinha nf nfs nfe nfes nf_e danfe notinhas fatura faturas documento_fiscal
        tiraram|tirou_a|minha_nota tiraram|tirou_nota nota_que_tiraram`,
    ISSUED: 'emiti emitimos emitida|emitidas_por_mim',
    CANCELLED: 'cancelada canceladas cancelado cancelaram cancelou',
    REJECTED: 'rejeitada rejeitadas recusada recusadas',
    PENDING: 'pendente pendentes',
    AUTHORISED: 'autorizada autorizadas aprovada aprovadas autorizado autorizaram autorizou valida validas',
    'INVOICE AUTHORISED': 'a|da|nota_que_ficou|ta|esta_valendo a|da|nota_que_vale|valeu substituta',
    INCOME: 'renda rendimento rendimentos receita',
    'INCOME TAXRETURN': `informe irpf leao declaracao declarar imposto_de_renda declarar_o|no_imposto pro_imposto
        para_o_imposto declaracao_de|do_imposto ir receita_federal imposto_renda`,
    FUTURE: 'vou vai vao vem irei ira deve_dar|vir|ser|cair|ficar',

    NOT: 'nao sem nunca faltou falhou falharam',
    EXCEPT: 'exceto fora tirando excluindo descontando sem_contar porcento porcentagem percentual dobro dividido',
    IF: `se caso supondo suponha imagina imagine simula simular simulacao fosse tivesse daria receberia ganharia ficaria
        sobraria renderia digamos deveria`,
    WHY: 'porque por_que motivo',
    COOPERATIVE: 'cooperativa coop laticinio',
    PERSON: `vizinho vizinha vizinhos irmao irma pai mae filho filha filhos primo prima tio tia cunhado cunhada sogro
        sogra genro nora marido esposa mulher socio sobrinho neto avo ele ela dele dela deles fulano alguem quem outros
        outras produtores cooperados associados regiao ranking cpf cnpj todo_mundo outro|do_produtor|cooperado|associado
        outra_fazenda|pessoa o|do|meu_compadre a|da_comadre do_meu_amigo|patrao joao jose ze maria mario marcio marcos
        julio julia junior antonio pedro paulo carlos ana chico tiao sebastiao francisco luiz manoel marta natalia
        o|do_marco de_todos
        amigo|amiga|patrao|parceiro|companheiro|pessoal|voce_entregou|tirou|produziu|recebeu|ganhou|gastou|comprou|ganha
        entregou|tirou|produziu|recebeu|ganhou|gastou|comprou_o|meu|minha_amigo|amiga|patrao|parceiro|pessoal vizinhas
        sobrinha neta patroa funcionario empregado peao vaqueiro caseiro retireiro meeiro arrendatario colega colegas
        contador|contadora|gerente|banco|governo|sindicato|tecnico|veterinario_cobrou|recebeu|ganhou|ganha|pagou|gastou
        acre alagoas amapa amazonas bahia ceara espirito_santo goias maranhao mato_grosso minas no|do_para paraiba parana
        pernambuco piaui rio rondonia roraima santa_catarina sergipe tocantins brasil sul norte nordeste
        loja_vendeu|faturou|ganhou concorrente fazendeiros municipio povo turma galera
        o|do|pro_pessoal|rapaz|moco|homem|home|menino|guri|pia|amigo|patrao|parceiro|companheiro|cumpadi
        a|da|pra_moca|menina|guria|amiga|dona|sinha do|pro_seu|senhor|sinho`,
    NOTKEPT: `vaca vacas rebanho gado boi bois novilha novilhas bezerro bezerros bezerra bezerras animais cabeca cabecas
        arroba pasto hectare hectares acidez crioscopia lucro lucrei prejuizo descartado descarte azedo azedou perdi
        condenado dolar dolares euro euros cabra saldo|tenho_no|do_banco saldo_bancario conta_corrente|bancaria poupanca
        cepea conseleite vaquinha vaquinhas touro ovelha porco galinha ovos devolvido devolvidos descartados descartei
        derramei capacidade cabe cabem`,
    ELSEWHERE: `salario_minimo aposentadoria bolsa_familia
        abastecer* tempo clima chuva chover* calor futebol jogo piada senha telefone endereco emitir emite cancelar cancela
        apagar* excluir mudar muda alterar* trocar* corrigir cadastrar* registra registre anota lanca ignore ignora
        comprar vender significa dica conselho recomenda vale_a_pena
        como_aumentar|melhorar|diminuir|funciona|faco|baixar|baixo|aumento|melhoro
        qual|e_a_temperatura_ideal|certa|correta|recomendada|permitida`,

    'HOWMUCH SOFAR': 'parcial acumulado',

    'HOWMANY DAYS': 'quanto_dia|dias',

    'TO PAST': 'o|no|do|pro_passado|anterior na|da|pra_passada|anterior',

    '#carrapaticida': 'remedio|veneno_de|pra|para|do_carrapato',
    '#vermifugo': 'remedio_de|pra|para|do_verme',
    '#detergente': 'detergente_da|de_ordenha|ordenhadeira detergente_de_lavar_a_ordenha|ordenhadeira',
    '#saude': 'convenio convenio_medico',
    '#sal': 'sal_do|de_gado sal_das_vacas',
    '#racao': 'racao_do|de_gado racao_das_vacas',
    'BONUS #volume': 'bonificacao|bonus|premio_de|por|do_volume',
};

/** Words that change nothing in what is asked. */
export const PORTUGUESE_CHATTER = `
    o os as um uma uns umas de do da dos das em no na nos nas num numa por pelo pela pelos pelas para pra pro pras
    pros com aos que eu me mim meu minha meus minhas nosso nossa nossos nossas nois gente comigo voce voces tu te ti
    lhe seu sua senhor senhora eles oi ola opa alo ei eai e_ai ae oh ow ah eh ue uai so bah tche oxe oxente eita vixe
    ne hein ein hum poxa pois salve viu bom_dia boa_tarde boa_noite bom boa bem beleza joia tranquilo certo certinho
    direito direitinho ok sim ta tava to tou tao tamo como como_vai como_vao vai_bem favor porfavor gentileza obrigado
    obrigada brigado brigada grato grata valeu agradeco abraco tchau ate_mais|logo desculpa desculpe licenca deus
    abencoe amigo amiga amigao moco moca companheiro parceiro camarada compadre cumpadi patrao chefe mestre doutor
    rapaz cara mano querida querido pessoal assistente robo app aplicativo sistema celular tela meu_filho_me
    minha_filha_me ser sou somos sao era eram foi foram fui sera seria sendo sido seja estar esta estou estao estamos
    estava estavam esteve ter tem tenho temos tinha teve tive tivemos tiveram houve havia existe dar deu deram dando
    dao dado dei ficar* vir veio vieram vindo indo sair saiu sai sairam saindo chegar* passar* andar* fazer fez
    fizeram feito feita feitas feitos querer quero queria quer gostaria poder pode podia poderia posso precisar*
    conseguir* consegue consigo saber sabe sei devo deve dizer diz diga disse falar* contar* contas informar informa
    me_informe informacao informacoes mostrar* ver ve veja vejo vi olhar* conferir confere confira confirmar*
    verificar* consultar* checar* explicar* lembrar* esqueci ajudar* perguntar* pedir* responder* listar* detalhar*
    detalhes calcular* somar* juntar* junto juntos totalizar* acumular* manda mande mandar envia traz traga busca pega
    puxa_ai|pra levar baixar achar* constar* aparecer* marcou marcaram marcado marcando marca registrado registrada
    registrados registradas registrou registraram registro registros lancado lancada lancados lancaram anotado
    anotaram anotou bateu atingiu usado usou usaram aplicado aplicados emitida emitidas emitido emitiu emitiram
    emissao gerada fiscal fiscais eletronica situacao status referente referentes relativo sobre respeito
    saber|ver|ve|veja|sabe|diz|diga|dizer|fala|falar|confere|conferir|olha|verifica|verificar|confirma|confirmar|ai|mim_se
    se_puder|possivel se_faz_favor se_for_possivel se_voce_puder se_nao_for_incomodo faz_favor faz_o|um_favor
    faz_a|as_conta|contas|soma nao_sei|lembro|entendi|achei|vi|anotei|consigo|consegui|recordo nao_me_lembro|recordo
    nao_to|estou ou_nao por_acaso mais_ou_menos mais_uma_coisa|pergunta|vez|duvida outra_coisa|pergunta|duvida ideia
    nocao de_novo no_fim|final_das_contas ai aqui ali la ca ja ainda entao mas tambem mesmo afinal enfim assim apenas
    somente exatamente exato exata realmente aproximadamente cerca tipo rapidinho rapido urgente logo novamente
    durante dentro ao_longo ao_todo isso isto disso tal coisa coisas coisinha trem duvida curiosidade total totais
    tudo todo toda todos todas inteiro inteira completo completa geral tanto muito muita pouco algum alguma alguns
    algumas algo nada nenhum nenhuma cada cade banco contador contadora gerente fazenda sitio roca propriedade chacara
    casa curral os|nos|dos_2_turnos na|pra|para|pela_cooperativa|coop para|com_a_cooperativa pro|no_laticinio
    minhas|as_vacas|vaca_deram|deu|produziram|renderam de_todos_os valendo vamos bora kk rs haha daqui dai nisso le ler leia
    repete repetir descobrir procura procurar* acompanhar entender entendi conhecer ouvir escuta escute avisa avisar
    apresentar* exibir indica indicar apontar* computado contabilizado contabilizaram apurado alcancar* resultar*
    resultado obtive obtido realizado realizada realizadas efetuado efetuada efetuadas ocorreu aconteceu praticado
    praticou vigorou definido combinado disponivel liberado liberaram liberou agendado programado marcada
    correspondente corresponde respectivo relacionado relacionada discriminado especifico especificamente separado
    separados separa relacao relatorio historico dados montante somatorio somatoria balanco documento comprovante
    certeza verdade claro obvio sinceramente basicamente precisamente efetivamente praticamente simplesmente
    unicamente alias inclusive porem alem_disso por_sinal aproveitando acaso sequer talvez tanta bastante demais otimo
    otima legal bacana perfeito maravilha show top firmeza firme fera guri guria vivente pia home homem menino menina
    fio fia buenas olar oie epa uia ixi vish credo caramba puxa_vida nossa_senhora ave_maria gracas_a_deus pelo_amor
    amem prezado prezada caro_assistente atenciosamente agradecido agradecida desde_ja obrigadao perdao incomodar*
    bondade curioso curiosa preocupado preocupada interessado necessito desejo gostava tiver puder souber possivel
    capaz jeito tira|tirar_uma_duvida da|dar_uma_olhada|olhadinha|conferida|forca|mao me_diz|fala|diga_uma_coisa
    de_cabeca na_ponta_do_lapis financeiro escritorio lida retiro estabulo cru refrigerado in_natura embora
    no|em_meu_nome na|da_minha_ficha|matricula qualquer certa correto correta corretos parte querendo sabia saberia
    sabendo dizendo favorzinho porfa olhada conferida rapida rapidamente simples breve resumidamente resume
    tudo_bem|bom|certo|joia como_voce_vai vamo ir_ver|no|na|ao|la estive estivemos fomos tinham teria havido haver
    sincero deixa_eu deixa_ver pouquinho bocado tantinho aproximado aproximada redondo por_alto por_cima em_torno
    por_volta ao_certo na_real de_fato oficial oficialmente conforme de_acordo consta constam anotei anotar guardado
    salvo informado informada tirar_duvida ajudinha pergunta perguntinha questao assunto caderno caderneta papelzinho
    planilha controle organizar conferencia apresentado registrar lancou lancadas computados contabilizados contado
    apontado aferido aferida medidos marcados realizei realizou efetuei efetuou efetuaram efetivado processado
    concluido concluida obteve atingi atingido bati batemos usada usando utilizado utilizaram considerado considerando
    considera aplicaram aplicou praticando estabelecido fixado acordado referencia relativa relativos tocante ref
    acerca perante mediante proprio propria particular individual inteiros inteirinho todinho todinha corrido corridos
    global consolidado geralzao dona sinha sinho nego vei mermao gentil educado eba oba ihh ih hmm ahn aham uhum
    pois_e olhe oia espia repara vem_ca tenha bencao fica_com_deus deus_te|lhe_pague abracos beijo agradecemos
    brigadao calendario as|nas|das_2_ordenhas|coletas|entregas|tiradas pras_vacas somando|juntando_todos_os_meses ponho perdi_o|a_papel|papelzinho|tiquete|comprovante|caderneta|caderno|conta pro_gado que_as_vacas|vaca e_o_seguinte custeio
    demais_da_conta sindicato tecnico veterinario agronomo egua faca informe_o|a|qual|quanto|quantos|meu|minha pronaf pra|para_aposentadoria ta|esta|anda_me_cobrando_o|a vem_aqui parar governo uma|1|na_base_de dificil facil dava davam vinha vinham saia saiam fazia ia
    tavam acusar* discriminar* no_frigir_dos_ovos livro_caixa a_favor_do_produtor na_faixa relacione ocorrencias continha no_meu_cadastro`;

/** How words are shortened on a phone, or written as they sound. */
export const SHORTHAND: Record<string, string> = {
    quanto: 'qto qnto qnt qt qanto cuanto quato qunto',
    quantos: 'qtos qntos qnts qts quntos qantos cuantos',
    quantas: 'qtas qntas quntas',
    quantidade: 'qtd qtde qtdade',
    quando: 'qdo qnd qndo qd',
    qual: 'ql qau qal qul',
    que: 'q oq oque ke',
    porque: 'pq',
    litros: 'l lts ltrs ltos',
    litro: 'lt ltr',
    hoje: 'hj oje hje oji hoj',
    ontem: 'ont onte onti ontm otem',
    amanha: 'amnh',
    manha: 'mnh demanha',
    tarde: 'trd atarde detarde',
    mes: 'ms meis mez mss',
    esse: 'ese ece',
    nesse: 'nese',
    mais: 'maiz',
    passado: 'pass psd',
    ultimo: 'ult utimo',
    proximo: 'prox',
    pagamento: 'pgto pgt pagto pag pgmt pgmto',
    pago: 'pg',
    desconto: 'desc',
    liquido: 'liq',
    valor: 'vlr vl valo vlor',
    producao: 'prod',
    numero: 'nr nro',
    maxima: 'max',
    minima: 'min',
    para: 'p pa',
    de: 'd di',
    com: 'c cm',
    meu: 'mew',
    minha: 'mha miha minh',
    vou: 'vo',
    voce: 'vc vcs ce ces oce oces',
    senhor: 'sr',
    tambem: 'tb tbm',
    tudo: 'td',
    mesmo: 'msm memo',
    agora: 'agr',
    muito: 'mt mto',
    favor: 'pf pfv pfvr',
    obrigado: 'obg vlw',
    beleza: 'blz',

    leite: 'lte leit',
    semana: 'smn',
    ultima: 'utima',
    nao: 'naum',
    many: 'mny meny',
    much: 'mch',
    what: 'wat wht',
    how: 'hw',
    last: 'lst',
    month: 'mth',
    week: 'wk',
    year: 'yr',

    primeiro: 'primero',
    gente: 'gnt',
    data: 'dt',
    sal: 'sau',
    marco: 'marso marsso',
    maior: 'maor',
    melhor: 'melho',
    desde: 'desd',
};
