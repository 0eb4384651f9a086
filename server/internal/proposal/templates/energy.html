<section class="page">
<header>
<p class="eyebrow">Votre production</p>
<h2>{{formatNumber .AnnualKWh 0}}&nbsp;kWh par an, dont {{formatNumber .Energy.SelfConsumedPct 0}}&nbsp;% consommés sur place</h2>
<p>L’électricité que vous consommez au moment où elle est produite n’est plus achetée. Le surplus est vendu au réseau.</p>
</header>
<div class="heading">
<h3>Mois par mois, en kWh</h3>
<p class="legend"><span><i class="self"></i>Autoconsommé</span><span><i class="surplus"></i>Surplus vendu</span></p>
</div>
{{template "chart" .Energy.MonthlyChart}}
<div class="columns">
<div class="card">
<h3>Où va votre production</h3>
<p class="figure">{{formatNumber .Energy.SelfConsumedPct 0}}&nbsp;% <small>d’autoconsommation</small></p>
<div class="split surplus"><div class="self" style="width: {{printf "%.1f" .Energy.SelfConsumedPct}}%"></div></div>
<p class="line"><span><i class="self"></i>Consommée sur place</span><strong>{{formatNumber .Content.SelfConsumedKWh 0}}&nbsp;kWh</strong></p>
<p class="line"><span><i class="surplus"></i>Vendue au réseau</span><strong>{{formatNumber .Energy.SurplusKWh 0}}&nbsp;kWh</strong></p>
</div>
<div class="card">
<h3>D’où vient votre électricité</h3>
<p class="figure">{{formatNumber .Energy.SolarCoverPct 0}}&nbsp;% <small>de vos besoins couverts</small></p>
<div class="split grid"><div class="self" style="width: {{printf "%.1f" .Energy.SolarCoverPct}}%"></div></div>
<p class="line"><span><i class="self"></i>Vos panneaux</span><strong>{{formatNumber .Content.SelfConsumedKWh 0}}&nbsp;kWh</strong></p>
<p class="line"><span><i class="grid"></i>Votre fournisseur</span><strong>{{formatNumber .Energy.PurchasedKWh 0}}&nbsp;kWh</strong></p>
</div>
</div>
<div class="columns">
<div><h3>Une journée moyenne de juillet, en kW</h3>{{template "chart" .Energy.SummerChart}}</div>
<div><h3>Une journée moyenne de janvier, en kW</h3>{{template "chart" .Energy.WinterChart}}</div>
</div>
<p class="legend"><span><i class="self"></i>Autoconsommé</span><span><i class="surplus"></i>Surplus vendu</span><span><i class="consumption"></i>Consommation du foyer</span></p>
{{template "footer" .}}
</section>
