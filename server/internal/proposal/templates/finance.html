<section class="page">
<header>
<p class="eyebrow">Votre investissement</p>
<h2>{{formatEuros .Finance.AnnualSavings 0}} d’économies par an</h2>
<p>Calcul aux tarifs d’aujourd’hui, sans supposer de hausse du prix de l’électricité.</p>
</header>
<dl class="price">
<div class="main"><dt>Prix de l’installation</dt><dd>{{formatEuros .SystemCost 2}}</dd></div>
<div><dt>Temps de retour</dt><dd>{{formatYears .Content.PaybackYears}}</dd></div>
<div><dt>Rentabilité sur 20&nbsp;ans</dt><dd>{{.Finance.ROI}}</dd></div>
</dl>
<table>
<thead><tr><th>Chaque année</th><th>Énergie</th><th>Prix du kWh</th><th>Montant</th></tr></thead>
<tbody><tr><td>Électricité que vous n’achetez plus</td><td>{{formatNumber .Content.SelfConsumedKWh 0}}&nbsp;kWh</td><td>{{formatEuros .Finance.BuyPrice 4}}</td><td>{{formatEuros .Finance.SelfConsumptionSavings 2}}</td></tr></tbody>
<tbody><tr><td>Vente du surplus</td><td>{{formatNumber .Energy.SurplusKWh 0}}&nbsp;kWh</td><td>{{formatEuros .Finance.SellPrice 4}}</td><td>{{formatEuros .Finance.SurplusRevenue 2}}</td></tr></tbody>
<tfoot><tr><td colspan="3">Économies annuelles</td><td>{{formatEuros .Finance.AnnualSavings 2}}</td></tr></tfoot>
</table>
<div class="heading">
<h3>Bilan cumulé année après année, en euros</h3>
<p class="legend"><span><i class="deficit"></i>Reste à amortir</span>{{if .Finance.HasGain}}<span><i class="gain"></i>Gain net</span>{{end}}</p>
</div>
{{template "chart" .Finance.CashFlowChart}}
<table>
<thead><tr><th>Au bout de</th>{{range .Finance.Milestones}}<th>{{.Year}}&nbsp;ans</th>{{end}}</tr></thead>
<tbody><tr><td>Économies cumulées</td>{{range .Finance.Milestones}}<td>{{formatEuros .Savings 0}}</td>{{end}}</tr></tbody>
<tfoot><tr><td>Bilan, prix déduit</td>{{range .Finance.Milestones}}<td>{{formatEuros .Balance 0}}</td>{{end}}</tr></tfoot>
</table>
{{template "footer" .}}
</section>
