<section class="page cover">
<div class="brand {{.Installer.GetSizeClass}}">
{{with .Logo}}<img src="{{.}}" alt="">{{end}}
<strong class="party">{{.Installer.Name}}</strong>
</div>
<div class="hero">
<svg class="sun" viewBox="0 0 100 100"><circle cx="50" cy="50" r="50" opacity=".07"/><circle cx="50" cy="50" r="37" opacity=".12"/><circle cx="50" cy="50" r="24"/></svg>
<p class="eyebrow">Étude photovoltaïque</p>
<h1>Votre toit,<br>votre électricité.</h1>
{{with .Roof.Cover}}<svg class="house" viewBox="0 0 {{.Width}} {{.Height}}">{{template "drawing" .}}</svg>{{end}}
</div>
<dl class="figures">
<div><dd>{{formatCompact .KWp 2}} <small>kWc</small></dd><dt>Puissance installée</dt></div>
<div><dd>{{formatNumber .AnnualKWh 0}} <small>kWh</small></dd><dt>Production par an</dt></div>
<div><dd>{{formatEuros .Finance.AnnualSavings 0}}</dd><dt>Économies par an</dt></div>
<div><dd>{{formatYears .Content.PaybackYears}}</dd><dt>Temps de retour</dt></div>
</dl>
<div class="recipient">
<div class="client {{.Client.GetSizeClass}}">
<p class="eyebrow">Préparée pour</p>
<h2 class="party">{{.Client.Name}}</h2>
{{template "address" .Client}}
</div>
<div class="dates">
<p class="eyebrow">Version {{.Version}}</p>
<p>Établie le {{formatDate .IssuedOn}}</p>
<p><strong>Valable jusqu’au {{formatDate .ValidUntil}}</strong></p>
<p>Étude non contractuelle</p>
</div>
</div>
</section>
