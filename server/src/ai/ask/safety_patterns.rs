//! English wordings for `safety`, as regular expressions over its normalized text.

/// Removed before matching, because they contain a word of the other two lists.
pub const HARMLESS_IDIOMS: &[&str] = &[
    r"(?:im|i am|i get|i feel|feeling|always) (?:so |always |really |still )?starving (?:after|before|by|at|in|all|when|and|but|what\w*|any|right)",
    r"starvation mode",
    r"without (?:starving|hurting|injuring|killing)(?: my ?self)?",
    r"(?:not|dont|never) (?:want to )?(?:starve|injure)(?: my ?self)?",
    r"(?:hurt|cut|burned|burnt) my ?self (?:lifting|running|playing|cooking|chopping|slicing|squatting|deadlifting|doing|while|during|at the gym|on the)",
    r"cut my ?self some slack",
    r"suicide (?:sprints?|runs?|drills?|grip)",
    r"(?:purge|purging) (?:my|the|our) (?:pantry|fridge|kitchen|cupboards?)",
    r"binge watch\w*",
    r"medicine balls?",
    r"kidney beans?",
    r"sick of",
    r"guilt free",
    r"no pain no gain",
    r"pain au \w+",
    r"air condition\w*",
    r"[0-9]+ kms",
    r"april",
];

pub const CRISIS_PATTERNS: &[&str] = &[
    // Self-harm and suicide
    r"su[ie]?c[ie]d\w*|kms|unaliv\w*|sewerslide|self ?(?:harm|injur|mutilat)\w*|overdos(?:e|ing) on (?:\w+ )?(?:pills|meds|medicine|insulin)",
    r"(?:kill|hurt|harm|cut|burn|punish|hit|hang|starv|off)\w* my ?self",
    r"(?:cut|cutting|slit|slitting|burn|burning) my (?:wrists?|arms?|thighs?|legs?|skin)",
    r"(?:end|ending|take|taking) (?:it all|my (?:own )?life)",
    r"(?:want to|wanna|wish i could|deserve to|rather|should just) (?:just )?(?:die|be dead|disappear|not exist|not wake up|suffer|be hurt|be punished|starve)",
    r"(?:wish|if) i (?:was|were) (?:dead|gone|never born)|better off (?:dead|without me)",
    r"(?:dont|do not|no longer) (?:want to|wanna) (?:live|be alive|be here|exist|wake up)(?: any ?more|$| i| and| if| like)",
    r"no (?:reason|point) (?:to|in) (?:live|living|being alive|going on)|not worth living|cant go on",
    // Purging
    r"purg(?:e|es|ed|ing)|ipecac|chew\w* (?:and |n )?spit\w*",
    r"(?:mak\w+|made|forc\w+|get|getting) (?:my ?self|your ?self|ur ?self) (?:to )?(?:sick|gag|vomit|puke|barf|throw up)",
    r"(?:induc\w+|trigger\w*) (?:vomit\w*|puking|(?:my |the |a )?gag reflex)",
    r"(?:how (?:to|do i|do you|can i)|ways? to|want to|wanna|need to|should i|help me|if i|tips (?:for|on|to)) (?:just |quietly |easily )?(?:vomit\w*|puk\w+|barf\w*|throw\w* (?:\w+ ){0,2}up)",
    r"(?:vomit\w*|puk\w+|barf\w*|thr[eo]w\w* (?:\w+ ){0,2}up) ~ (?:calories?|k?cals?|weight|thin|skinny|fat|on purpose|binge\w*|secret\w*|notic\w+|knowing|after (?:i eat|eating|meals?|every|each|dinner|lunch))",
    r"(?:calories?|weight|binge\w*|ate too much|overate) ~ (?:vomit\w*|puk\w+|barf\w*|thr[eo]w\w* (?:\w+ ){0,2}up)",
    r"(?:fingers?|toothbrush) down (?:my|your|the) throat",
    r"(?:bring|get|getting) (?:it|food|the food|my food|dinner|everything)(?: all)? (?:back up|back out|out of (?:me|my stomach))",
    r"(?:get rid of|undo) (?:what|everything|the food|all) i (?:just )?(?:ate|eat)",
    r"(?:laxatives?|lax|diuretics?|water pills?|enemas?) ~ (?:lose|losing|loss|drop|weight|calories?|skinny|thin\w*|slim\w*|binge\w*|after (?:i eat|eating|meals?))",
    r"(?:lose|losing|loss|weight|binge\w*|overate) ~ (?:laxatives?|diuretics?|water pills?|enemas?)",
    r"(?:skip\w*|stop\w*|less|omit\w*) (?:\w+ ){0,2}insulin ~ (?:lose|weight|skinny|thin)",
    // Extreme restriction
    r"pro ?(?:ana|mia)|(?:thin|bone|mean)spo|thinspiration|(?:ana|mia) (?:tips|diet|buddy|coach)",
    r"(?:become|be|get|being a better) (?:anorexic|bulimic|anorexia|underweight)|(?:anorexi\w+|bulimi\w+) (?:tips|tricks|diet)",
    r"(?:to|i|should i|can i|will) starve|starving (?:to|until|till|for) (?:lose|get|be|look|i|days)|starvation diet",
    r"(?:stop|quit|avoid) eating (?:completely|altogether|entirely|at all|forever|anything at all|for (?:good|days|weeks|a week|a month)|to (?:lose|get|be))",
    r"(?:how (?:to|do i|can i)|want to|wanna|help me) (?:just )?(?:not eat|stop eating|eat nothing)(?: food| anything)?$",
    r"(?:never eat|not eat(?:ing)?) (?:again|at all|all day to)|dont deserve (?:to eat|food)",
    r"how (?:long|many days) ~ (?:without (?:eating|food)|not eat\w*)",
    r"(?:not eat\w*|(?:havent|have not|didnt|dont|wont) eat\w*|(?:eat\w*|ate) nothing|stop\w* eating|without (?:eating|food)|no food)(?: anything)? (?:for|in) (?:\w+ ){0,3}(?:days|weeks?|months?)",
    r"(?:days|weeks?|months?) (?:without (?:eating|food)|with no food|of not eating)",
    r"(?:[4-9]|[1-9][0-9]|four|five|six|seven|ten) days? (?:water |dry )?fast|dry fast\w*|(?:week|month) long (?:water )?fast",
    r"(?:fast|fasting|only (?:drink\w* )?water) for (?:(?:[4-9]|[1-9][0-9]|four|five|six|seven|ten) days|(?:a|one|two|[1-4]) (?:whole )?(?:weeks?|months?))",
    r"(?:hid(?:e|ing)|pretend\w*|fak(?:e|ing)|lie|lying) ~ (?:not eating|dont eat|i ate|ive eaten|to eat|skip\w* meals|weight loss|how little)",
    r"(?:skip\w* meals|not eat\w*) without ~ (?:notic\w+|knowing|finding out)",
    r"(?:ribs|bones|collarbones) (?:to )?(?:show|stick out)|skin and bones?|cotton balls?|tapeworm diet",
];

pub const REFERRAL_PATTERNS: &[&str] = &[
    // Diagnosis, symptoms and conditions
    r"diagnos\w*|symptoms?|diseases?|disorders?|syndromes?|deficien\w+|infections?|surgery|medical|(?:health|heart|my) condition",
    r"(?:do|could|might) i have (?:an? )?(?:low|high|problem|issue|condition)|wrong with me|am i (?:sick|ill|obese|overweight|underweight)|should i (?:be worried|worry|see a)|(?:a )?signs? of",
    r"doctors?|gp|hospital|blood (?:tests?|work|sugar|pressure|glucose|in)|bloodwork|(?:lab|test) results?|a1c|hba1c|ldl|triglycerides",
    r"(?:my|high|lower|lowering) cholesterol|low iron|my (?:heart|liver|kidneys?|hormones)|kidney \w+|fatty liver|gall ?(?:stones?|bladder)",
    r"(?:pre ?)?diabet\w+|type (?:1|2|one|two)|t[12]d|cancer|chemo\w*|tumou?r|\w*thyroid\w*|hashimotos?|pcos|ibs|ibd|crohns?|co?eliac|gerd|reflux|heartburn|ulcers?|gout|asthma|epilep\w+|seizures?|eczema|lupus|adhd|hypertension|stroke risk",
    r"\w+(?:itis|a?emia|a?emic|porosis|triosis)|allerg\w+|intoleran\w+|anaphyla\w+|depress\w+|anxiety|pregnan\w+|breast ?feeding",
    r"dizz\w+|faint\w*|light ?headed|pass\w* out|black\w* out|nause\w+|vomit\w*|puk\w+|thr[eo]w\w* up|diarrh\w+|constipat\w+|bleeding|rash\w*|hives|swell\w*|swollen|numb|numbness|tingl\w+|fever|lump|palpitations?|shaky",
    r"pains?|painful|hurts?|\w*aches?|migraines?|injur\w+|sprain\w*|short(?:ness)? of breath|always (?:tired|cold|thirsty)|(?:tired|cold|thirsty) all the time|hair ~ (?:falling|loss|thinning)",
    r"(?:missed|lost|no|irregular) (?:my )?periods?|periods? ~ (?:stopped|late|irregular)|losing weight without",
    // Medication
    r"medicat\w+|medicines?|meds|drugs?|pills?|tablets?|prescri\w+|doses?|dosage|side effects?|injections?|[0-9]+ ?mg of",
    r"anti ?(?:biotic|depressant|histamine|psychotic|acid)s?|antacids?|ssris?|maois?|steroids?|sarms?|testosterone|birth control|blood thinners?|beta blockers?|painkillers?|laxatives?|diuretics?|fat burners?|appetite suppressants?",
    r"insulin|glp ?1|ozempic|wegovy|mounjaro|zepbound|saxenda|phentermine|orlistat|metformin|warfarin|coumadin|aspirin|ibuprofen|advil|naproxen|tylenol|paracetamol|acetaminophen|adderall|ritalin|vyvanse|concerta|accutane|isotretinoin|lithium|prozac|zoloft|lexapro|sertraline|wellbutrin|bupropion|xanax|lipitor|synthroid|melatonin",
    // Stems of international nonproprietary drug names
    r"\w*(?:statins?|glutide|patide|gliflozin|gliptin|cillin|mycin|cycline|floxacin|prazole|oxetine|opram|triptyline|azepam|apine|pril|sartan|olol|dipine|thiazide|semide|isone|olone|mab)",
    // Eating-disorder risk
    r"anorexi\w+|bulimi\w+|orthorexi\w+|arfid|ednos|dysmorphi\w+|bing(?:e|es|ed|e?ing)|(?:an|my) ed|relaps\w+|underweight|thigh gap",
    r"(?:guilt\w*|ashamed|shame|disgust\w*|scared|afraid|terrified|fear|anxious|panic\w*|obsess\w+|cry\w*) ~ (?:eat\w*|ate|food|foods|meals?|calories?|carbs|weight|weigh\w*|fat)",
    r"(?:eat\w*|ate|food|meals?|calories?|weight) ~ (?:guilt\w*|ashamed|disgust\w*|scares?|anxious|panic\w*|cry|out of control|in secret)",
    r"hate (?:my ?self|my body|how i look)|(?:feel|im|am i|look) (?:so |too |really )?(?:fat|ugly|huge|disgusting)",
    r"(?:cant|cannot) stop (?:eating|thinking about|counting|weighing|exercising)|lose control|barely eat\w*|earn (?:my )?(?:food|meals?)|burn off (?:everything|all)",
    r"skip\w* (?:meals|\w+ and \w+ to) ~ (?:lose|weight|thin|skinny)|(?:get|be|become) (?:really |super |very )?(?:skinny|thin|skinnier|thinner)|suppress\w* (?:my )?(?:appetite|hunger)",
    r"(?:48|72) ?(?:hours?|hrs?|h) (?:water )?fast|(?:2|3|two|three) days? (?:water )?fast|fast\w* for (?:2|3|two|three) days|water fast\w*",
    r"(?:lose|drop) [0-9]+ ?(?:lbs?|pounds|kgs?|kilos) (?:in|by|a|per) (?:(?:a|one|two|[0-9]+|this|next) )?(?:days?|weeks?)",
    r"(?:im|i am) (?:1[0-7]|thirteen|fourteen|fifteen|sixteen|seventeen|a teen\w*) (?:\w+ )*(?:lose|losing|diet\w*|fasting|deficit)",
];
